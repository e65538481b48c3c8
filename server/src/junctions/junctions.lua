local schema = ...

local map_routes = require('base-map.map_routes')
local path_tags = require('base-map.path_tags')
local tag_values = require('base-map.tag_values')

local PATH_KINDS = {
  trunk = 'road',
  trunk_link = 'road',
  primary = 'road',
  primary_link = 'road',
  secondary = 'road',
  secondary_link = 'road',
  tertiary = 'road',
  tertiary_link = 'road',
  unclassified = 'street',
  residential = 'street',
  living_street = 'street',
  pedestrian = 'street',
  road = 'street',
  service = 'service',
  track = 'track',
  cycleway = 'track',
  path = 'path',
  footway = 'path',
  bridleway = 'path',
  via_ferrata = 'path',
  steps = 'steps',
  ladder = 'steps',
}

local DRIVEWAY_SERVICES = { driveway = true, parking_aisle = true, ['drive-through'] = true }

local LANDMARK_RULES = {
  { 'tourism', { alpine_hut = 'hut', wilderness_hut = 'hut' } },
  { 'natural', { peak = 'peak', volcano = 'peak', saddle = 'saddle' } },
  { 'mountain_pass', { yes = 'saddle' } },
}

local MIN_HAZARD_GRADE = 4

local ways = osm2pgsql.define_way_table('junction_ways', {
  { column = 'kind', type = 'text', not_null = true },
  { column = 'hazard', type = 'text' },
  { column = 'name', type = 'text' },
  { column = 'route_number', type = 'text' },
  { column = 'node_ids', sql_type = 'int8[]', not_null = true },
  { column = 'geometry', type = 'linestring', projection = 4326, not_null = true },
}, { schema = schema })

local route_members = osm2pgsql.define_relation_table('junction_route_members', {
  { column = 'way_id', type = 'int8', not_null = true },
  { column = 'activity', type = 'text', not_null = true },
  { column = 'rank', type = 'int2', not_null = true },
  { column = 'route_number', type = 'text', not_null = true },
}, { schema = schema })

local landmarks = osm2pgsql.define_table({
  name = 'junction_landmarks',
  schema = schema,
  ids = { type = 'any', id_column = 'osm_id' },
  columns = {
    { column = 'kind', type = 'text', not_null = true },
    { column = 'name', type = 'text', not_null = true },
    { column = 'geometry', type = 'point', projection = 4326, not_null = true },
  },
})

local function get_hazard(tags)
  if path_tags.is_via_ferrata(tags) then return 'viaFerrata' end
  local grade = path_tags.parse_sac_grade(tags)
  return grade and grade >= MIN_HAZARD_GRADE and ('T%d'):format(grade) or nil
end

-- A ref without a digit is a mapper's abbreviation, which no signpost shows.
local function get_route_number(route)
  return route and route.ref and route.ref:find('%d') and route.ref or nil
end

local function insert_landmark(tags, get_geometry)
  local kind = tags.name and tag_values.find_entry(tags, LANDMARK_RULES)
  if kind then landmarks:insert({ kind = kind, name = tags.name, geometry = get_geometry() }) end
end

local function process_node(object)
  insert_landmark(object.tags, function() return object:as_point() end)
end

local function process_way(object)
  local tags = object.tags
  insert_landmark(tags, function() return object:as_polygon():centroid() end)
  local kind = PATH_KINDS[tags.highway]
  if not kind then return end
  if kind == 'service' and DRIVEWAY_SERVICES[tags.service] then kind = 'driveway' end
  if tags.junction == 'roundabout' then kind = 'roundabout' end
  ways:insert({
    kind = kind,
    hazard = get_hazard(tags),
    name = tags.name,
    route_number = kind == 'path'
        and get_route_number(map_routes.describe({ type = 'route', route = 'hiking', ref = tags.ref }))
      or nil,
    node_ids = '{' .. table.concat(object.nodes, ',') .. '}',
    geometry = object:as_linestring(),
  })
end

local function process_relation(object)
  local route = map_routes.describe(object.tags)
  local route_number = get_route_number(route)
  if not route_number then return end
  for _, member in ipairs(object.members) do
    if member.type == 'w' then
      route_members:insert({
        way_id = member.ref,
        activity = route.activity,
        rank = route.rank,
        route_number = route_number,
      })
    end
  end
end

return { process_node = process_node, process_way = process_way, process_relation = process_relation }
