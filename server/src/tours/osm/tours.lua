-- Loads the ways that are a route by themselves, and the landmarks that describe tours.
local schema = ...

local map_areas = require('base-map.map_areas')
local map_points = require('base-map.map_points')

-- `route_tags` holds the tags that a relation of the way would have.
local ways = osm2pgsql.define_way_table('tour_ways', {
  { column = 'route_tags', type = 'jsonb' },
  { column = 'geom', type = 'linestring', projection = 4326, not_null = true },
}, { schema = schema, cluster = 'no', indexes = {} })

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
  if tags.highway == 'via_ferrata' or (tags.via_ferrata_scale and (tags.highway or tags.climbing)) then
    return { route = 'via_ferrata', name = tags.name }
  end
end

local function process_node(object)
  insert_landmark(object, map_points.describe_point(object.tags), object.as_point)
end

local function process_way(object)
  local tags = object.tags
  if object.is_closed then
    insert_area_landmark(object, object.as_polygon)
  elseif tags.natural == 'gorge' then
    insert_landmark(object, nil, object.as_linestring)
  end
  local route_tags = get_route_tags(tags)
  if route_tags then ways:insert({ route_tags = route_tags, geom = object:as_linestring() }) end
end

local function process_relation(object)
  if object.tags.type == 'multipolygon' then insert_area_landmark(object, object.as_multipolygon) end
end

return {
  filters = {
    map_points.FILTER,
    { { 'natural', { gorge = true } }, { 'piste:type' }, { 'highway', { via_ferrata = true } }, { 'via_ferrata_scale' } },
  },
  process_node = process_node,
  process_way = process_way,
  process_relation = process_relation,
}
