local map_areas = require('base-map.map_areas')
local tag_values = require('base-map.tag_values')

local map_points = {}

-- An entry is the kind and the lowest zoom. A point beyond the highest tile zoom is in that zoom's
-- tiles, and the style hides it until its own.
local PLACES = {
  country = { 'country', 2 }, city = { 'city', 6 }, town = { 'town', 8 },
  village = { 'village', 10 }, suburb = { 'hamlet', 12 }, hamlet = { 'hamlet', 12 },
  quarter = { 'hamlet', 14 }, neighbourhood = { 'locality', 14 },
  isolated_dwelling = { 'locality', 13 }, farm = { 'locality', 14 }, locality = { 'locality', 13 },
}

local ICON_RULES = {
  { 'natural', {
    peak = { 'peak', 14 }, volcano = { 'peak', 14 }, saddle = { 'saddle', 12 },
    spring = { 'spring', 13 }, cave_entrance = { 'cave', 14 },
  } },
  { 'mountain_pass', { yes = { 'saddle', 12 } } },
  { 'tourism', {
    alpine_hut = { 'hut', 11 }, wilderness_hut = { 'shelter', 12 }, camp_site = { 'campsite', 13 },
    viewpoint = { 'viewpoint', 13 },
  } },
  { 'historic', { castle = { 'castle', 13 } } },
  { 'waterway', { waterfall = { 'waterfall', 13 } } },
  { 'railway', { station = { 'station', 12 }, halt = { 'station', 13 } } },
  { 'highway', { bus_stop = { 'busStop', 15 } } },
  { 'shelter_type', {
    basic_hut = { 'shelter', 12 }, weather_shelter = { 'shelter', 14 }, lean_to = { 'shelter', 14 },
  } },
  { 'amenity', {
    parking = { 'parking', 16 }, drinking_water = { 'drinkingWater', 16 },
    restaurant = { 'restaurant', 16 },
  } },
  { 'building', {
    church = { 'church', 14 }, cathedral = { 'church', 14 }, chapel = { 'church', 14 },
  } },
}

-- Matches every object for which `describe_point` or `describe_area` can return a point.
map_points.FILTER = {
  { 'place', PLACES }, { 'natural', { water = true, glacier = true } }, { 'landuse', { reservoir = true } },
}
for _, rule in ipairs(ICON_RULES) do table.insert(map_points.FILTER, rule) end

local RESTRICTED_ACCESS = { no = true, private = true, customers = true, permit = true }
local PUBLIC_ONLY_KINDS = { parking = true, drinkingWater = true, shelter = true }
local ROADSIDE_PARKING = { lane = true, street_side = true, on_kerb = true, half_on_kerb = true }
local KINDS_WITH_ELEVATION = { peak = true, saddle = true, hut = true }
local FLOWING_WATER = { river = true, stream = true, canal = true, ditch = true }
local LANGUAGES = { 'de', 'en', 'it' }

local LARGE_CITY_POPULATION = 500000
local LARGE_CITY_ZOOM = 4
local MIN_LABELED_AREA_PX = 300

local function is_unusable(kind, tags)
  return (PUBLIC_ONLY_KINDS[kind] and RESTRICTED_ACCESS[tags.access])
    or (kind == 'parking' and ROADSIDE_PARKING[tags.parking])
    or (kind == 'drinkingWater' and tags.drinking_water == 'no')
    or (kind == 'station' and tags.station == 'subway')
end

function map_points.create_point(kind, min_zoom, tags)
  local point = { kind = kind, min_zoom = min_zoom, name = tags.name, rank = 0 }
  for _, language in ipairs(LANGUAGES) do
    local name = tags['name:' .. language]
    if tags.name and name ~= tags.name then point['name_' .. language] = name end
  end
  return point
end

local function describe_icon(tags)
  local entry = tag_values.find_entry(tags, ICON_RULES)
  if not entry or is_unusable(entry[1], tags) then return nil end
  local point = map_points.create_point(entry[1], entry[2], tags)
  if KINDS_WITH_ELEVATION[point.kind] then
    point.ele = tag_values.parse_elevation(tags.ele)
    point.rank = -(point.ele or 0)
  end
  return point
end

local function describe_place(tags)
  local entry = tags.name and PLACES[tags.place]
  if not entry then return nil end
  local point = map_points.create_point(entry[1], entry[2], tags)
  local population = tag_values.parse_population(tags.population)
  if tags.capital == 'yes' or tags.capital == '2' then
    population = math.max(population, LARGE_CITY_POPULATION)
  end
  point.rank = -population
  if point.kind == 'city' and population >= LARGE_CITY_POPULATION then
    point.min_zoom = LARGE_CITY_ZOOM
  end
  return point
end

function map_points.describe_point(tags)
  return describe_icon(tags) or describe_place(tags)
end

-- Returns the point that stands for an area. A place has none, since it is also mapped as a node.
function map_points.describe_area(tags, area_kind, size)
  local is_lake = area_kind == 'water' and not FLOWING_WATER[tags.water] and not tags.waterway
  if not (tags.name and (is_lake or area_kind == 'glacier')) then return describe_icon(tags) end
  local min_zoom = map_areas.get_zoom_for_area(size, MIN_LABELED_AREA_PX)
  local point = map_points.create_point('waterName', min_zoom, tags)
  point.rank = min_zoom
  return point
end

return map_points
