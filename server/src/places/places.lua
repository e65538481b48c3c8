-- Loads the named features that the place search finds. core/src/places/placeKind.ts lists the kinds.
local schema = ...

local map_areas = require('base-map.map_areas')
local map_points = require('base-map.map_points')
local tag_values = require('base-map.tag_values')

local KINDS_BY_MAP_KIND = {
  city = 'city', town = 'town', village = 'village', hamlet = 'hamlet', locality = 'locality',
  peak = 'peak', saddle = 'saddle', hut = 'hut', shelter = 'shelter', waterName = 'lake',
  waterfall = 'waterfall', cave = 'cave', spring = 'water', drinkingWater = 'water',
  viewpoint = 'viewpoint', castle = 'castle', church = 'church', restaurant = 'restaurant',
  campsite = 'campsite', station = 'station', busStop = 'stop', parking = 'parking',
}

-- Features that the map draws with no point, or with that of another kind.
local POINT_RULES = {
  { 'natural', { glacier = 'glacier', gorge = 'gorge' } },
  { 'aerialway', { station = 'lift' } },
}

local LINE_RULES = {
  { 'natural', { gorge = 'gorge' } },
  { 'highway', { path = 'path', footway = 'path', track = 'path', cycleway = 'path', via_ferrata = 'path' } },
  { 'railway', { funicular = 'lift' } },
  { 'aerialway', {
    cable_car = 'lift', gondola = 'lift', mixed_lift = 'lift', chair_lift = 'lift',
    drag_lift = 'lift', platter = 'lift', ['t-bar'] = 'lift', ['j-bar'] = 'lift',
  } },
}

local features = osm2pgsql.define_table({
  name = 'place_features',
  schema = schema,
  columns = {
    { column = 'kind', type = 'text', not_null = true },
    { column = 'tags', type = 'jsonb', not_null = true },
    { column = 'ele', type = 'int4' },
    { column = 'geom', type = 'geometry', not_null = true },
  },
  cluster = 'no',
  indexes = {},
})

local function insert_feature(object, kind, build_geometry)
  if not kind then return end
  local ele = tag_values.parse_elevation(object.tags.ele)
  features:insert({ kind = kind, tags = object.tags, ele = ele, geom = build_geometry(object) })
end

local function get_point_kind(tags, map_point)
  return tag_values.find_entry(tags, POINT_RULES) or (map_point and KINDS_BY_MAP_KIND[map_point.kind])
end

local function process_area(object, build_geometry)
  local tags = object.tags
  -- The size only sets the zoom of the map's label.
  local map_point = map_points.describe_area(tags, map_areas.get_kind(tags), 1)
  insert_feature(object, get_point_kind(tags, map_point), build_geometry)
end

local function process_node(object)
  local tags = object.tags
  if tags.name then insert_feature(object, get_point_kind(tags, map_points.describe_point(tags)), object.as_point) end
end

local function process_way(object)
  if not object.tags.name then return end
  insert_feature(object, tag_values.find_entry(object.tags, LINE_RULES), object.as_linestring)
  if object.is_closed then process_area(object, object.as_polygon) end
end

local function process_relation(object)
  if object.tags.name and object.tags.type == 'multipolygon' then
    process_area(object, object.as_multipolygon)
  end
end

return {
  filters = { map_points.FILTER, POINT_RULES, LINE_RULES },
  process_node = process_node,
  process_way = process_way,
  process_relation = process_relation,
}
