-- Normalizes the OpenStreetMap tags that give a way's difficulty and who may use it.
local path_tags = {}

local SAC_GRADES = {
  strolling = 1,
  hiking = 1,
  mountain_hiking = 2,
  demanding_mountain_hiking = 3,
  alpine_hiking = 4,
  demanding_alpine_hiking = 5,
  difficult_alpine_hiking = 6,
}

-- A value that is not listed, such as "unknown", defers to the next more general key.
local IS_BANNED_BY_ACCESS_VALUE = {
  no = true,
  private = true,
  permit = true,
  military = true,
  dismount = true,
  use_sidepath = true,
  agricultural = true,
  forestry = true,
  yes = false,
  designated = false,
  official = false,
  permissive = false,
  destination = false,
}

local HIGHWAYS_WITHOUT_CYCLING = {
  bridleway = true,
  footway = true,
  motorway = true,
  motorway_link = true,
  pedestrian = true,
  steps = true,
  via_ferrata = true,
}

local function find_highest_grade(text, min_grade, max_grade)
  local highest_grade = nil
  for number in text:gmatch('%d+%.?%d*') do
    local grade = math.ceil(tonumber(number))
    if grade >= min_grade and grade <= max_grade then
      highest_grade = math.max(grade, highest_grade or grade)
    end
  end
  return highest_grade
end

-- Returns true or false from the first of `keys` with a known value, or nil.
local function find_ban(tags, keys)
  for _, key in ipairs(keys) do
    local is_banned = IS_BANNED_BY_ACCESS_VALUE[(tags[key] or ''):lower():match('[%a_]+')]
    if is_banned ~= nil then return is_banned end
  end
  return nil
end

-- Returns 1 to 6 for T1 to T6, or nil. A list or a range ("T2-T3") gives its hardest grade.
function path_tags.parse_sac_grade(tags)
  if not tags.sac_scale then return nil end
  local text = tags.sac_scale:lower():gsub('(%a) +(%a)', '%1_%2'):gsub('[%a_]+', SAC_GRADES)
  return find_highest_grade(text, 1, 6)
end

-- Returns 0 to 6 for S0 to S6, or nil. "2+" gives 2, and "1-3" gives 3.
function path_tags.parse_mtb_grade(tags)
  return find_highest_grade(tags['mtb:scale'] or '', 0, 6)
end

function path_tags.is_via_ferrata(tags)
  local scale = tags.via_ferrata_scale
  return tags.highway == 'via_ferrata'
    or tags.via_ferrata == 'yes'
    or (scale ~= nil and scale ~= 'no' and scale ~= 'none')
end

function path_tags.is_walking_banned(tags)
  local is_banned = find_ban(tags, { 'foot' })
  if is_banned ~= nil then return is_banned end
  return find_ban(tags, { 'access' }) == true
    -- These values are mapped for signs that close a road to vehicles only.
    and not (tags.access:find('agricultural') or tags.access:find('forestry'))
end

-- Includes the bans that the highway type implies.
function path_tags.is_cycling_banned(tags)
  local is_banned = find_ban(tags, { 'bicycle' })
  if is_banned ~= nil then return is_banned end
  return HIGHWAYS_WITHOUT_CYCLING[tags.highway] == true
    or tags.motorroad == 'yes'
    or find_ban(tags, { 'vehicle', 'access' }) == true
end

return path_tags
