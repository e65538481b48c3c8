-- The features of the winter layer.
local map_winter = {}

local KINDS_BY_PISTE_TYPE = { downhill = 'piste', skitour = 'skiRoute', nordic = 'nordicTrail' }
local PISTE_KINDS_BY_DIFFICULTY = {
  novice = 'easyPiste', easy = 'easyPiste', intermediate = 'intermediatePiste',
  advanced = 'difficultPiste', expert = 'difficultPiste', freeride = 'skiRoute', extreme = 'skiRoute',
}
local UNGROOMED = { backcountry = true, no = true }

local SANCTUARY_TITLES = {
  'wildruhe', 'wildschutz', 'schongebiet', 'ruhezone', 'jagdbann', 'tranquillit', 'zona di quiete',
}
local WILDLIFE_PROTECT_CLASS = '14'

map_winter.MIN_ZOOM = 11
map_winter.SANCTUARY_FILTER = { { 'boundary', { protected_area = true } }, { 'leisure', { nature_reserve = true } } }

local function get_piste_kind(tags)
  if UNGROOMED[tags['piste:grooming']] then return 'skiRoute' end
  return PISTE_KINDS_BY_DIFFICULTY[tags['piste:difficulty']] or 'ungradedPiste'
end

-- Returns a row for each type in a list such as "nordic;skitour".
function map_winter.describe_lines(tags)
  local rows = {}
  for piste_type in tags['piste:type']:gmatch('[^;%s]+') do
    local kind = KINDS_BY_PISTE_TYPE[piste_type]
    if kind then
      rows[#rows + 1] = {
        kind = kind == 'piste' and get_piste_kind(tags) or kind,
        name = tags['piste:name'] or (not tags.highway and tags.name) or nil,
        min_zoom = map_winter.MIN_ZOOM,
      }
    end
  end
  return rows
end

-- The outline of a piste is not a line to follow. Only a Nordic trail or a tour can be a loop.
function map_winter.is_outline(way)
  return way.tags.area == 'yes' or (way.is_closed and way.tags['piste:type'] == 'downhill')
end

function map_winter.is_sanctuary(tags)
  if tags.boundary ~= 'protected_area' and tags.leisure ~= 'nature_reserve' then return false end
  local title = ((tags.protection_title or '') .. ' ' .. (tags.name or '')):lower()
  for _, word in ipairs(SANCTUARY_TITLES) do
    if title:find(word, 1, true) then return true end
  end
  return tags.protect_class == WILDLIFE_PROTECT_CLASS or tags['access:conditional'] ~= nil
end

return map_winter
