-- Loads route relations, the ways that can be their members, and the landmarks that describe them.
local schema = ...

local relations = osm2pgsql.define_relation_table('tour_relations', {
  { column = 'tags', type = 'jsonb' },
  { column = 'members', type = 'jsonb' },
}, { schema = schema })

local ways = osm2pgsql.define_way_table('tour_ways', {
  { column = 'piste_type', type = 'text' },
  { column = 'piste_difficulty', type = 'text' },
  { column = 'node_count', type = 'int' },
  { column = 'geom', type = 'linestring', projection = 4326, not_null = true },
}, { schema = schema, cluster = 'no', indexes = { { column = 'way_id', method = 'btree' } } })

local landmarks = osm2pgsql.define_table({
  name = 'tour_landmarks',
  schema = schema,
  columns = {
    { column = 'kind', type = 'text' },
    { column = 'name', type = 'text' },
    { column = 'ele', type = 'real' },
    { column = 'geom', type = 'point', projection = 4326, not_null = true },
  },
})

local PLACE_KINDS = {
  city = 'town',
  town = 'town',
  village = 'town',
  hamlet = 'hamlet',
  isolated_dwelling = 'locality',
  locality = 'locality',
}

local function get_landmark_kind(tags)
  if not tags.name then return nil end
  if tags.natural == 'peak' or tags.natural == 'volcano' then return 'peak' end
  if tags.natural == 'saddle' or tags.mountain_pass == 'yes' then return 'saddle' end
  if tags.tourism == 'alpine_hut' or tags.tourism == 'wilderness_hut' then return 'hut' end
  return PLACE_KINDS[tags.place]
end

local function insert_landmark(kind, tags, point)
  -- Any other form of `ele` is left out: "1,234" and "1.234" are ambiguous.
  local meters = (tags.ele or ''):gsub(' ?m$', ''):match('^%d%d?%d?%d?%f[%D]%.?%d?%d?$')
  landmarks:insert({ kind = kind, name = tags.name, ele = meters and tonumber(meters), geom = point })
end

local function process_node(object)
  local kind = get_landmark_kind(object.tags)
  if kind then insert_landmark(kind, object.tags, object:as_point()) end
end

local function process_way(object)
  local tags = object.tags
  if object.is_closed and get_landmark_kind(tags) == 'hut' then
    insert_landmark('hut', tags, object:as_polygon():centroid())
  end
  if not (tags.highway or tags['piste:type'] or tags.climbing or tags.man_made == 'pier') then
    return
  end
  ways:insert({
    piste_type = tags['piste:type'],
    piste_difficulty = tags['piste:difficulty'],
    node_count = #object.nodes,
    geom = object:as_linestring(),
  })
end

local function process_relation(object)
  local tags = object.tags
  if tags.type ~= 'route' or not (tags.name or tags['piste:name']) then return end
  local members = {}
  for _, member in ipairs(object.members) do
    -- The stages of a longer route are tours of their own.
    if member.type == 'r' then return end
    if member.type == 'w' then members[#members + 1] = { ref = member.ref, role = member.role } end
  end
  if #members > 0 then relations:insert({ tags = tags, members = members }) end
end

return { process_node = process_node, process_way = process_way, process_relation = process_relation }
