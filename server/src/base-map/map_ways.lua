-- Says how a way is drawn. Its grades and bans come from its classification, in prepareFeatures.sql.
local map_ways = {}

-- An entry is the kind and the lowest zoom.
local HIGHWAYS = {
  motorway = { 'motorway', 5 },
  motorway_link = { 'secondaryRoad', 12 },
  trunk = { 'mainRoad', 6 },
  trunk_link = { 'secondaryRoad', 12 },
  primary = { 'mainRoad', 8 },
  primary_link = { 'secondaryRoad', 12 },
  secondary = { 'secondaryRoad', 9 },
  secondary_link = { 'street', 12 },
  tertiary = { 'secondaryRoad', 10 },
  tertiary_link = { 'street', 12 },
  unclassified = { 'street', 11 },
  residential = { 'street', 12 },
  living_street = { 'street', 12 },
  road = { 'street', 12 },
  pedestrian = { 'serviceRoad', 13 },
  service = { 'serviceRoad', 13 },
  track = { 'track', 12 },
  cycleway = { 'cycleway', 12 },
  footway = { 'footway', 13 },
  steps = { 'footway', 13 },
  path = { 'path', 12 },
  bridleway = { 'path', 12 },
  ladder = { 'path', 12 },
  scramble = { 'path', 12 },
  via_ferrata = { 'viaFerrata', 11 },
}

local PAVED_SURFACES = { asphalt = true, concrete = true, paved = true, paving_stones = true }
local MINOR_SERVICES = { driveway = true, parking_aisle = true, ['drive-through'] = true }
local ROADSIDE_FOOTWAYS = { sidewalk = true, crossing = true, traffic_island = true }

local MINOR_SERVICE_ZOOM = 14
-- Above every tile's zoom. Such a way shows only as part of a marked route.
local HIDDEN_ZOOM = 99

local function find_entry(tags)
  local entry = HIGHWAYS[tags.highway]
  local kind = entry[1]
  if ROADSIDE_FOOTWAYS[tags.footway] then return { kind, HIDDEN_ZOOM } end
  if MINOR_SERVICES[tags.service] then return { kind, MINOR_SERVICE_ZOOM } end
  if kind == 'path' and tags.bicycle == 'designated' and PAVED_SURFACES[tags.surface] then
    return HIGHWAYS.cycleway
  end
  return entry
end

function map_ways.describe(tags)
  if not HIGHWAYS[tags.highway] or tags.area == 'yes' or tags.indoor == 'yes' then return nil end
  local entry = find_entry(tags)
  return { kind = entry[1], min_zoom = entry[2], name = tags.name }
end

return map_ways
