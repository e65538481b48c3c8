local tag_values = require('tag_values')

local map_lines = {}

-- An entry is the kind and the lowest zoom.
local RULES = {
  { 'waterway', {
    river = { 'river', 7 }, canal = { 'stream', 11 }, stream = { 'stream', 11 },
    ditch = { 'stream', 14 }, drain = { 'stream', 14 },
  } },
  { 'natural', {
    cliff = { 'cliff', 12 }, coastline = { 'shore', 11 },
    valley = { 'landform', 12 }, ridge = { 'landform', 13 }, arete = { 'landform', 13 },
  } },
  { 'railway', {
    rail = { 'railway', 8 }, narrow_gauge = { 'railway', 10 }, light_rail = { 'railway', 11 },
    funicular = { 'railway', 11 },
  } },
  { 'aerialway', {
    cable_car = { 'cableCar', 11 }, gondola = { 'cableCar', 11 }, mixed_lift = { 'cableCar', 11 },
    chair_lift = { 'chairLift', 12 }, drag_lift = { 'dragLift', 13 }, platter = { 'dragLift', 13 },
    ['t-bar'] = { 'dragLift', 13 }, ['j-bar'] = { 'dragLift', 13 }, rope_tow = { 'dragLift', 14 },
  } },
}

map_lines.FILTER = RULES

local RAILWAY_SIDING_ZOOM = 14

function map_lines.describe_line(tags)
  local entry = tag_values.find_entry(tags, RULES)
  if not entry then return nil end
  local kind, min_zoom = entry[1], entry[2]
  if kind == 'landform' and not tags.name then return nil end
  return {
    kind = kind,
    name = kind ~= 'railway' and kind ~= 'shore' and tags.name or nil,
    is_tunnel = tag_values.is_tunnel(tags) or nil,
    min_zoom = kind == 'railway' and tags.service and RAILWAY_SIDING_ZOOM or min_zoom,
  }
end

function map_lines.is_national_border(tags)
  return tags.type == 'boundary' and tags.boundary == 'administrative' and tags.admin_level == '2'
end

return map_lines
