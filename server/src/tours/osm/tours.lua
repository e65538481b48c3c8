-- Loads route relations, the ways that can be their members, and the landmarks that describe tours.
local schema = ...

local map_areas = require('base-map.map_areas')
local map_points = require('base-map.map_points')

local relations = osm2pgsql.define_relation_table('tour_relations', {
  { column = 'tags', type = 'jsonb' },
  { column = 'members', type = 'jsonb' },
}, { schema = schema, indexes = { { column = 'relation_id', method = 'btree' } } })

-- `route_tags` is set for a way that is a route by itself, and holds the tags of such a relation.
local ways = osm2pgsql.define_way_table('tour_ways', {
  { column = 'piste_type', type = 'text' },
  { column = 'piste_difficulty', type = 'text' },
  { column = 'route_tags', type = 'jsonb' },
  { column = 'node_count', type = 'int' },
  { column = 'geom', type = 'linestring', projection = 4326, not_null = true },
}, { schema = schema, cluster = 'no', indexes = { { column = 'way_id', method = 'btree' } } })

local landmarks = osm2pgsql.define_table({
  name = 'tour_landmarks',
  schema = schema,
  ids = { type = 'any', id_column = 'osm_id', type_column = 'osm_type' },
  columns = {
    { column = 'kind', type = 'text' },
    { column = 'name', type = 'text' },
    { column = 'translations', type = 'jsonb' },
    { column = 'ele', type = 'int4' },
    { column = 'geom', type = 'geometry', projection = 4326, not_null = true },
  },
})

local KINDS_BY_MAP_KIND = {
  peak = 'peak', saddle = 'saddle', hut = 'hut', waterName = 'lake', waterfall = 'waterfall',
  viewpoint = 'viewpoint', castle = 'castle', restaurant = 'restaurant',
  parking = 'parking', busStop = 'busStop', station = 'station',
  city = 'town', town = 'town', village = 'town', hamlet = 'hamlet', locality = 'locality',
}
local KINDS_WITHOUT_NAME = { parking = true, busStop = true }
local LAKE_TYPES = { lake = true, pond = true, reservoir = true, oxbow = true, lagoon = true }
local RESIDENCE_TYPES = { manor = true, palace = true }

local function is_lake(tags)
  return tags.natural ~= 'glacier' and not tags.amenity and not tags.man_made and not tags.basin
    and tags.intermittent ~= 'yes' and LAKE_TYPES[tags.water or 'lake']
end

local function get_landmark_kind(tags, map_point)
  if tags.natural == 'gorge' then return 'gorge' end
  if tags.tourism == 'wilderness_hut' then return 'shelter' end
  local kind = map_point and KINDS_BY_MAP_KIND[map_point.kind]
  if kind == 'lake' and not is_lake(tags) then return nil end
  local is_residence = kind == 'castle' and RESIDENCE_TYPES[tags.castle_type]
  -- Most palaces and manors are town houses, offices or hotels.
  if is_residence and tags.tourism ~= 'attraction' then return nil end
  if (kind == 'hut' or is_residence) and tags.access == 'private' then return nil end
  return kind
end

local function insert_landmark(object, map_point, build_geometry)
  local tags = object.tags
  local kind = get_landmark_kind(tags, map_point)
  if not kind or not (tags.name or KINDS_WITHOUT_NAME[kind]) then return end
  landmarks:insert({
    kind = kind,
    name = tags.name or '',
    translations = { de = tags['name:de'], en = tags['name:en'], it = tags['name:it'] },
    ele = map_point and map_point.ele,
    geom = build_geometry(object),
  })
end

local function insert_area_landmark(object, build_geometry)
  -- The size only sets the zoom of the map's label.
  local map_point = map_points.describe_area(object.tags, map_areas.get_kind(object.tags), 1)
  insert_landmark(object, map_point, build_geometry)
end

local function get_route_tags(tags)
  local piste_type = tags['piste:type']
  if piste_type == 'skitour' or piste_type == 'nordic' then
    -- The name of a road is not that of the piste on it.
    local name = tags['piste:name'] or (not tags.highway and tags.name) or nil
    return { route = 'piste', ['piste:type'] = piste_type, name = name }
  end
  if tags.highway == 'via_ferrata' or tags.via_ferrata_scale then
    return { route = 'via_ferrata', name = tags.name }
  end
end

local function process_node(object)
  insert_landmark(object, map_points.describe(object.tags), object.as_point)
end

local function process_way(object)
  local tags = object.tags
  if object.is_closed then
    insert_area_landmark(object, object.as_polygon)
  elseif tags.natural == 'gorge' then
    insert_landmark(object, nil, object.as_linestring)
  end
  if not (tags.highway or tags['piste:type'] or tags.climbing or tags.man_made == 'pier') then
    return
  end
  ways:insert({
    piste_type = tags['piste:type'],
    piste_difficulty = tags['piste:difficulty'],
    route_tags = get_route_tags(tags),
    node_count = #object.nodes,
    geom = object:as_linestring(),
  })
end

local function process_relation(object)
  local tags = object.tags
  if tags.type == 'multipolygon' then insert_area_landmark(object, object.as_multipolygon) end
  if tags.type ~= 'route' and tags.type ~= 'superroute' then return end
  local members = {}
  for _, member in ipairs(object.members) do
    if member.type ~= 'n' then members[#members + 1] = member end
  end
  if #members > 0 then relations:insert({ tags = tags, members = members }) end
end

return { process_node = process_node, process_way = process_way, process_relation = process_relation }
