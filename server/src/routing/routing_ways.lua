-- Loads what decides who may use each way and pass each barrier, with the map's own rules.
local schema = ...
local path_tags = require('base-map.path_tags')

local COPIED_KEYS = {
  'bridge',
  'cycleway',
  'foot',
  'highway',
  'junction',
  'motorroad',
  'oneway',
  'oneway:bicycle',
  'service',
  'sidewalk',
  'surface',
  'tracktype',
  'trail_visibility',
  'tunnel',
}

local routing_ways = osm2pgsql.define_way_table('routing_ways', {
  { column = 'node_ids', type = 'text', not_null = true },
  { column = 'attributes', type = 'jsonb', not_null = true },
}, { schema = schema })

local routing_barriers = osm2pgsql.define_node_table('routing_barriers', {
  { column = 'tags', type = 'jsonb', not_null = true },
  { column = 'geom', type = 'point', projection = 4326, not_null = true },
}, { schema = schema, cluster = 'no', indexes = {} })

-- A barrier with no access tags is left to Valhalla. With them, it would stop walkers at a gate
-- that is private only for cars.
local function process_node(object)
  local tags = object.tags
  if not (tags.barrier or tags.entrance) then return end
  -- Unlike a gate, a locked boom or chain can be passed.
  local is_locked = tags.barrier == 'gate' and tags.locked == 'yes'
  local access_tags = {
    access = is_locked and 'no' or tags.access,
    vehicle = tags.vehicle,
    foot = tags.foot,
    bicycle = tags.bicycle,
  }
  if not (next(access_tags) or tags.motor_vehicle) then return end
  local is_walking_banned = path_tags.is_walking_banned(access_tags)
  local is_cycling_banned = path_tags.is_cycling_banned(access_tags)
  routing_barriers:insert({
    tags = {
      -- Valhalla ignores a ban on a barrier that it does not know, such as a turnstile.
      barrier = (is_walking_banned or is_cycling_banned) and 'gate' or tags.barrier or 'entrance',
      foot = is_walking_banned and 'no' or tags.foot and 'yes',
      bicycle = is_cycling_banned and 'no' or tags.bicycle and 'yes',
    },
    geom = object:as_point(),
  })
end

local function measure_length_m(object)
  local _, lat = object:get_bbox()
  -- Web Mercator stretches lengths by 1 / cos(lat).
  return object:as_linestring():transform(3857):length() * math.cos(math.rad(lat or 0))
end

local function process_way(object)
  local tags = object.tags
  if not tags.highway then return end
  local copied_tags = {}
  for _, key in ipairs(COPIED_KEYS) do
    copied_tags[key] = tags[key]
  end
  routing_ways:insert({
    node_ids = table.concat(object.nodes, ','),
    attributes = {
      tags = copied_tags,
      sacGrade = path_tags.parse_sac_grade(tags),
      mtbGrade = path_tags.parse_mtb_grade(tags),
      tunnelLengthM = tags.tunnel == 'yes' and measure_length_m(object) or nil,
      isViaFerrata = path_tags.is_via_ferrata(tags),
      isWalkingBanned = path_tags.is_walking_banned(tags),
      isCyclingBanned = path_tags.is_cycling_banned(tags),
    },
  })
end

return { process_node = process_node, process_way = process_way }
