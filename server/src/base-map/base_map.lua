-- Loads the base map's features except its ways. core/src/map-style/tileSchema.ts lists their kinds.
local schema = ...

local map_areas = require('base-map.map_areas')
local map_lines = require('map_lines')
local map_points = require('base-map.map_points')
local map_wayside = require('map_wayside')
local map_winter = require('map_winter')

local SANCTUARY_LABEL_ZOOM = 13

local function define_table(name, geometry_type, columns_by_type, is_unsorted)
  local columns = {}
  for column_type, names in pairs(columns_by_type) do
    for _, column in ipairs(names) do
      columns[#columns + 1] = { column = column, type = column_type }
    end
  end
  columns[#columns + 1] = { column = 'min_zoom', type = 'int2', not_null = true }
  columns[#columns + 1] = { column = 'geom', type = geometry_type, not_null = true }
  local definition = { name = name, schema = schema, columns = columns }
  if is_unsorted then definition.cluster, definition.indexes = 'no', {} end
  return osm2pgsql.define_table(definition)
end

local areas = define_table('map_areas', 'polygon', { text = { 'kind' } })
local truncated_areas = define_table('map_truncated_areas', 'multilinestring', {
  text = { 'kind' },
})
-- Sorting the largest table here would delay every step that waits for osm2pgsql.
local buildings = define_table('unsorted_map_buildings', 'polygon', {}, true)
local lines = define_table('map_lines', 'linestring', {
  text = { 'kind', 'name' },
  bool = { 'is_tunnel' },
})
local coastlines = define_table('map_coastlines', 'linestring', {})
local countries = define_table('map_countries', 'multilinestring', { text = { 'name' } }, true)
local points = define_table('map_points', 'point', {
  text = { 'kind', 'name', 'name_de', 'name_en', 'name_it' },
  int4 = { 'ele', 'rank' },
})
local winter_lines = define_table('map_winter_lines', 'linestring', {
  text = { 'kind', 'name' },
  bool = { 'is_from_relation' },
})
local sanctuaries = define_table('map_sanctuaries', 'polygon', {})

local function insert_feature(target, row, geometry)
  row.geom = geometry
  target:insert(row)
end

local function has_inner_ring(object)
  -- osm2pgsql raises an error for a field that an object lacks.
  if object.type ~= 'relation' then return false end
  for _, member in ipairs(object.members) do
    if member.role == 'inner' then return true end
  end
  return false
end

local function insert_winter_lines(object, build_geometry)
  if not object.tags['piste:type'] then return end
  for _, row in ipairs(map_winter.describe_lines(object.tags)) do
    row.is_from_relation = object.type == 'relation'
    for line in build_geometry(object):geometries() do
      insert_feature(winter_lines, row, line)
    end
  end
end

local function insert_sanctuary(object, build_geometry)
  if not map_winter.is_sanctuary(object.tags) then return end
  for polygon in build_geometry(object):geometries() do
    insert_feature(sanctuaries, { min_zoom = map_winter.MIN_ZOOM }, polygon)
    local label = map_points.create_point('sanctuary', SANCTUARY_LABEL_ZOOM, object.tags)
    insert_feature(points, label, polygon:centroid())
  end
end

local function insert_wayside_point(object, build_geometry)
  local point = map_wayside.describe_point(object.tags)
  if point then insert_feature(points, point, build_geometry(object):centroid()) end
end

local function process_area(object, build_geometry)
  local tags = object.tags
  local kind = map_areas.get_kind(tags)
  if not (kind or map_points.describe_point(tags)) then return end

  local geometry = build_geometry(object):transform(3857)
  if geometry:is_null() then
    -- Truncated water is omitted, because an estimated outline could cover a way.
    if kind and kind ~= 'water' and has_inner_ring(object) then
      insert_feature(truncated_areas, { kind = kind, min_zoom = 0 }, object:as_multilinestring())
    end
    return
  end
  local total_size = 0
  for polygon in geometry:geometries() do
    local size = polygon:area()
    total_size = total_size + size
    if kind and not map_areas.is_building(tags) then
      insert_feature(areas, { kind = kind, min_zoom = map_areas.get_fill_zoom(size) }, polygon)
    end
  end
  local point = map_points.describe_area(tags, kind, total_size)
  if point then insert_feature(points, point, geometry:centroid()) end
end

local function process_node(object)
  local point = map_points.describe_point(object.tags)
  if point then insert_feature(points, point, object:as_point()) end
  insert_wayside_point(object, object.as_point)
end

local function process_way(object)
  local tags = object.tags
  local line = map_lines.describe_line(tags)
  if line then insert_feature(lines, line, object:as_linestring()) end
  if tags.natural == 'coastline' then
    insert_feature(coastlines, { min_zoom = 0 }, object:as_linestring())
  end
  if not map_winter.is_outline(object) then insert_winter_lines(object, object.as_linestring) end
  if object.is_closed then
    process_area(object, object.as_polygon)
    insert_sanctuary(object, object.as_polygon)
    insert_wayside_point(object, object.as_polygon)
  end
end

local function process_relation(object)
  local tags = object.tags
  if map_lines.is_national_border(tags) then
    local border = object:as_multilinestring():line_merge()
    insert_feature(countries, { name = tags['name:en'] or tags.name, min_zoom = 0 }, border)
    for line in border:geometries() do
      insert_feature(lines, { kind = 'border', min_zoom = 0 }, line)
    end
  elseif tags.type == 'multipolygon' then
    process_area(object, object.as_multipolygon)
    insert_sanctuary(object, object.as_multipolygon)
  elseif tags.type == 'boundary' then
    insert_sanctuary(object, object.as_multipolygon)
  elseif tags.type == 'route' then
    insert_winter_lines(object, object.as_multilinestring)
  end
end

local function insert_building(polygon)
  buildings:insert({ min_zoom = map_areas.get_building_zoom(polygon:area()), geom = polygon })
end

-- Most objects are buildings, so they have a module of their own, which evaluates no other rule.
local building_module = { filters = { { { 'building' } } } }

function building_module.process_way(object)
  if not object.is_closed or not map_areas.is_building(object.tags) then return end
  insert_building(object:as_polygon():transform(3857))
end

function building_module.process_relation(object)
  if object.tags.type ~= 'multipolygon' or not map_areas.is_building(object.tags) then return end
  for polygon in object:as_multipolygon():transform(3857):geometries() do insert_building(polygon) end
end

return building_module, {
  filters = {
    map_areas.FILTER, map_lines.FILTER, map_points.FILTER, map_wayside.FILTER, map_winter.SANCTUARY_FILTER,
    { { 'piste:type' }, { 'admin_level', { ['2'] = true } } },
  },
  process_node = process_node,
  process_way = process_way,
  process_relation = process_relation,
}
