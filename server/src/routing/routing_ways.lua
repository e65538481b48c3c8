-- Loads what decides who may use each way. The map draws its grades and bans from the same module.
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
  'surface',
  'tracktype',
  'trail_visibility',
  'tunnel',
}

local routing_ways = osm2pgsql.define_way_table('routing_ways', {
  { column = 'node_ids', type = 'text', not_null = true },
  { column = 'attributes', type = 'jsonb', not_null = true },
}, { schema = schema })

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
      isViaFerrata = path_tags.is_via_ferrata(tags),
      isWalkingBanned = path_tags.is_walking_banned(tags),
      isCyclingBanned = path_tags.is_cycling_banned(tags),
    },
  })
end

return { process_way = process_way }
