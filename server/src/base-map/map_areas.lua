local tag_values = require('base-map.tag_values')

local map_areas = {}

local KIND_RULES = {
  { 'natural', {
    water = 'water', glacier = 'glacier', bare_rock = 'rock', scree = 'scree', shingle = 'scree',
    wood = 'forest', scrub = 'scrub', heath = 'grass', fell = 'grass', grassland = 'grass',
    wetland = 'wetland', beach = 'sand', sand = 'sand',
  } },
  { 'waterway', { riverbank = 'water', dock = 'water' } },
  { 'landuse', {
    reservoir = 'water', forest = 'forest', orchard = 'orchard', vineyard = 'vineyard',
    meadow = 'grass', grass = 'grass', allotments = 'grass', cemetery = 'grass',
    recreation_ground = 'grass', farmland = 'farmland', quarry = 'scree',
    residential = 'settlement', industrial = 'settlement', commercial = 'settlement',
    retail = 'settlement', railway = 'settlement', farmyard = 'settlement',
  } },
  { 'leisure', { park = 'grass', golf_course = 'grass', pitch = 'grass' } },
}

map_areas.FILTER = KIND_RULES

-- The side of a pixel of a 512 px tile at zoom 0, in Web Mercator metres.
local ZOOM_0_PIXEL_SIZE = 78271.517

local MIN_FILL_AREA_PX = 8
local MIN_BUILDING_AREA_PX = 1.5
local MIN_BUILDING_ZOOM = 13
local MAX_TILE_ZOOM = 14

function map_areas.get_kind(tags)
  return tag_values.find_entry(tags, KIND_RULES)
end

function map_areas.is_building(tags)
  return tags.building ~= nil and tags.building ~= 'no' and tags.location ~= 'underground'
end

-- Returns the zoom from which `size`, in square Web Mercator metres, covers `area_px` pixels.
function map_areas.get_zoom_for_area(size, area_px)
  local pixel_size = math.sqrt(math.max(size, 1) / area_px)
  return math.max(0, math.ceil(math.log(ZOOM_0_PIXEL_SIZE / pixel_size, 2)))
end

function map_areas.get_fill_zoom(size)
  return math.min(map_areas.get_zoom_for_area(size, MIN_FILL_AREA_PX), MAX_TILE_ZOOM)
end

function map_areas.get_building_zoom(size)
  local is_large = map_areas.get_zoom_for_area(size, MIN_BUILDING_AREA_PX) <= MIN_BUILDING_ZOOM
  return is_large and MIN_BUILDING_ZOOM or MAX_TILE_ZOOM
end

return map_areas
