local map_routes = {}

local ACTIVITIES = { hiking = 'hiking', foot = 'hiking', mtb = 'cycling', bicycle = 'cycling' }
local NETWORK_RANKS = { rwn = 2, rcn = 2, nwn = 3, ncn = 3, iwn = 3, icn = 3 }
local LOCAL_RANK = 1

-- The length that fits the sprite's widest shield.
local MAX_REF_LENGTH = 6

local function parse_ref(text)
  local ref = text and text:match('^%s*([^;]*[^;%s])')
  if not ref then return nil end
  local _, character_count = ref:gsub('[^\128-\191]', '')
  return character_count <= MAX_REF_LENGTH and ref or nil
end

function map_routes.describe(tags)
  local activity = tags.type == 'route' and ACTIVITIES[tags.route]
  if not activity or tags.state == 'proposed' then return nil end
  -- A link of a node network is tagged as regional, and its ref names the two nodes.
  if tags['network:type'] == 'node_network' then
    return { activity = activity, rank = LOCAL_RANK }
  end
  local rank = NETWORK_RANKS[tags.network] or LOCAL_RANK
  return { activity = activity, rank = rank, ref = parse_ref(tags.ref) }
end

return map_routes
