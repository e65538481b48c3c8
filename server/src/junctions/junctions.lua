-- Loads what junction tiles hold beside the ways: landmarks and wildlife sanctuaries.
local schema = ...

local map_areas = require('base-map.map_areas')
local map_points = require('base-map.map_points')
local map_winter = require('base-map.map_winter')
local tag_values = require('base-map.tag_values')

local KINDS_BY_MAP_KIND = {
  hut = 'hut', peak = 'peak', saddle = 'saddle', shelter = 'shelter',
  spring = 'water', drinkingWater = 'water', busStop = 'stop', station = 'stop', parking = 'parking',
  city = 'settlement', town = 'settlement', village = 'settlement', hamlet = 'settlement',
  waterName = 'lake', waterfall = 'waterfall', viewpoint = 'viewpoint', castle = 'castle',
  restaurant = 'restaurant',
}

local landmarks = osm2pgsql.define_table({
  name = 'landmarks',
  schema = schema,
  ids = { type = 'any', id_column = 'osm_id', type_column = 'osm_type' },
  columns = {
    { column = 'kind', type = 'text', not_null = true },
    { column = 'name', type = 'text' },
    { column = 'ele', type = 'int4' },
    { column = 'geometry', type = 'point', projection = 4326, not_null = true },
  },
})

local sanctuaries = osm2pgsql.define_area_table('sanctuaries', {
  { column = 'tags', type = 'jsonb', not_null = true },
  { column = 'closures', type = 'jsonb' },
  { column = 'geometry', type = 'geometry', projection = 4326, not_null = true },
}, { schema = schema })

local function get_landmark_kind(tags, map_point)
  local kind = map_point and KINDS_BY_MAP_KIND[map_point.kind]
  if kind == 'shelter' and tags.tourism == 'wilderness_hut' then return 'hut' end
  if kind == 'water' and tags.drinking_water == 'no' then return nil end
  if kind == 'lake' and tags.natural == 'glacier' then return nil end
  return kind or (tags.natural == 'gorge' and 'gorge' or nil)
end

local function insert_landmark(object, map_point, build_geometry)
  local tags = object.tags
  local kind = get_landmark_kind(tags, map_point)
  if not kind then return end
  landmarks:insert({
    kind = kind,
    name = tags.name,
    ele = tag_values.parse_elevation(tags.ele),
    geometry = build_geometry(object):centroid(),
  })
end

local function process_area(object, build_geometry)
  local tags = object.tags
  -- The size only sets the zoom of the map's label.
  insert_landmark(object, map_points.describe_area(tags, map_areas.get_kind(tags), 1), build_geometry)
  if map_winter.is_sanctuary(tags) then
    sanctuaries:insert({ tags = tags, geometry = build_geometry(object) })
  end
end

local function process_node(object)
  insert_landmark(object, map_points.describe_point(object.tags), object.as_point)
end

local function process_way(object)
  if object.is_closed then
    process_area(object, object.as_polygon)
  elseif object.tags.natural == 'gorge' then
    insert_landmark(object, nil, object.as_linestring)
  end
end

local function process_relation(object)
  if object.tags.type == 'multipolygon' or object.tags.type == 'boundary' then
    process_area(object, object.as_multipolygon)
  end
end

return {
  filters = { map_points.FILTER, map_winter.SANCTUARY_FILTER, { { 'natural', { gorge = true } } } },
  process_node = process_node,
  process_way = process_way,
  process_relation = process_relation,
}
