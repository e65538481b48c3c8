-- Points beside a way. They are independent of map_points.lua: a saddle's node can be a guidepost too.
local map_points = require('base-map.map_points')
local tag_values = require('base-map.tag_values')

local map_wayside = {}

-- An entry is the kind and the lowest zoom.
local RESCUE_POINT = { 'rescuePoint', 14 }
local RULES = {
  { 'aerialway', { station = { 'liftStation', 13 } } },
  { 'highway', { emergency_access_point = RESCUE_POINT } },
  { 'emergency', { access_point = RESCUE_POINT, phone = RESCUE_POINT, mountain_rescue = RESCUE_POINT } },
  { 'information', { guidepost = { 'guidepost', 15 } } },
}

map_wayside.FILTER = RULES

function map_wayside.describe_point(tags)
  local entry = tag_values.find_entry(tags, RULES)
  if not entry then return nil end
  local point = map_points.create_point(entry[1], entry[2], tags)
  if entry == RESCUE_POINT then
    -- The dispatcher asks for the code on the sign.
    point.name = tags.ref or tags.name
  else
    point.ele = tag_values.parse_elevation(tags.ele)
  end
  return point
end

return map_wayside
