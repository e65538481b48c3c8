-- Reads tag values, which mappers write in many ways.
local tag_values = {}

local METERS_PER_FOOT = 0.3048
local MIN_ELEVATION_M = -450
local MAX_ELEVATION_M = 8850

-- Returns the entry for the first tag that `rules` lists. A rule is `{ key, { value = entry } }`.
-- Several modules ask about the same object in turn, so `rules` caches its last result.
function tag_values.find_entry(tags, rules)
  if rules.last_tags == tags then return rules.last_entry end
  local entry
  for index = 1, #rules do
    local rule = rules[index]
    local value = tags[rule[1]]
    entry = value and rule[2][value]
    if entry then break end
  end
  rules.last_tags, rules.last_entry = tags, entry
  return entry
end

-- Returns the first number in `text`. A separator before exactly three digits groups thousands,
-- unless it is a decimal mark after `max_leading_digits` digits, as in "987.125".
local function parse_number(text, max_leading_digits)
  local sign, leading_digits, rest = text:gsub('\u{2019}', "'"):gsub('\u{A0}', ' '):match('(-?)(%d+)(.*)')
  if not leading_digits then return nil end
  local digits = leading_digits
  while #leading_digits <= max_leading_digits and rest:find("^[.,' ]%d%d%d%f[%D]") do
    digits, rest = digits .. rest:sub(2, 4), rest:sub(5)
  end
  return tonumber(sign .. digits .. '.' .. (rest:match('^[.,](%d+)') or '0'))
end

-- Returns whole metres from values such as "1,234 m", "1234,5" and "4000 ft", or nil.
function tag_values.parse_elevation(text)
  local elevation = text and parse_number(text, 1)
  if not elevation then return nil end
  if text:find('%d%s*f[te]') then elevation = elevation * METERS_PER_FOOT end
  if elevation < MIN_ELEVATION_M or elevation > MAX_ELEVATION_M then return nil end
  return math.floor(elevation + 0.5)
end

-- Returns 0 for a missing value. The result fits a 32-bit column.
function tag_values.parse_population(text)
  return math.floor(math.min(math.abs(text and parse_number(text, 3) or 0), 2 ^ 31 - 1))
end

function tag_values.is_tunnel(tags)
  return tags.tunnel ~= nil and tags.tunnel ~= 'no' and tags.tunnel ~= 'building_passage'
end

return tag_values
