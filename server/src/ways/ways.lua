-- Loads what a way's classification needs beside its own tags: its routes and its obstacles.
-- The input holds only the objects that LOOKUP_FILTERS in wayImportStep.ts selects.
local schema = ...

local ACTIVITIES = { hiking = 'hiking', foot = 'hiking', mtb = 'mtb', bicycle = 'cycling' }
local UNUSED_STATES = { proposed = true, abandoned = true, disused = true }
local NETWORK_RANKS = { rwn = 2, rcn = 2, nwn = 3, ncn = 3, iwn = 3, icn = 3 }
local LOCAL_RANK = 1

-- The length that fits the sprite's widest shield.
local MAX_REF_LENGTH = 6

local relations = osm2pgsql.define_relation_table('route_relations', {
  { column = 'tags', type = 'jsonb' },
  { column = 'members', type = 'json' },
}, { schema = schema, indexes = { { column = 'relation_id', method = 'btree' } } })

-- `activity` is set only for a signposted route.
local route_members = osm2pgsql.define_relation_table('way_route_members', {
  { column = 'way_id', type = 'int8', not_null = true },
  { column = 'activity', type = 'text' },
  { column = 'rank', type = 'int2', not_null = true },
  { column = 'ref', type = 'text' },
  { column = 'cai_scale', type = 'text' },
  { column = 'has_via_ferrata', type = 'bool' },
}, { schema = schema, indexes = { { column = 'way_id', method = 'btree' } } })

local obstacles = osm2pgsql.define_node_table('way_obstacles', {
  { column = 'tags', type = 'jsonb', not_null = true },
}, { schema = schema, indexes = { { column = 'node_id', method = 'btree' } } })

local function parse_ref(text)
  local ref = text and text:match('^%s*([^;]*[^;%s])')
  if not ref then return nil end
  local _, character_count = ref:gsub('[^\128-\191]', '')
  return character_count <= MAX_REF_LENGTH and ref or nil
end

local function process_node(object)
  obstacles:insert({ tags = object.tags })
end

-- Ways come before relations in an extract.
local via_ferrata_ids = {}

local function process_way(object)
  via_ferrata_ids[object.id] = true
end

local function has_via_ferrata(members)
  for _, member in ipairs(members) do
    if member.type == 'w' and via_ferrata_ids[member.ref] then return true end
  end
  return false
end

local function process_relation(object)
  local tags = object.tags
  if tags.type ~= 'route' and tags.type ~= 'superroute' then return end
  local row = { rank = LOCAL_RANK, cai_scale = tags.cai_scale }
  if tags.type == 'route' and not UNUSED_STATES[tags.state] then row.activity = ACTIVITIES[tags.route] end
  row.has_via_ferrata = has_via_ferrata(object.members)
  -- A link of a node network is tagged as regional, and its ref names the two nodes.
  if tags['network:type'] ~= 'node_network' then
    row.rank = NETWORK_RANKS[tags.network] or LOCAL_RANK
    row.ref = parse_ref(tags.ref)
  end
  local members = {}
  for _, member in ipairs(object.members) do
    row.way_id = member.ref
    if member.type == 'w' then route_members:insert(row) end
    if member.type ~= 'n' then members[#members + 1] = member end
  end
  if #members > 0 then relations:insert({ tags = tags, members = members }) end
end

return { process_node = process_node, process_way = process_way, process_relation = process_relation }
