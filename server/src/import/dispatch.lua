-- The entry of the osm2pgsql flex run. It lets several features share one pass over the file.
--
-- A file receives the import's schema (`local schema = ...`), defines its tables in it, and returns one
-- or more modules: tables with any of the callbacks below. They share each object and must not change it.
--
-- A module's `filters` are lists of rules, each `{ key }` or `{ key, { value = anything } }`. Its
-- callbacks receive only the objects with a tag that a rule matches. With no `filters`, they receive all.

local schema = os.getenv('FORCELLA_SCHEMA')

-- Lets a module `require` another feature's file, such as 'base-map.tag_values'.
package.path = osm2pgsql.config_dir .. '/../?.lua;' .. package.path

local modules = {}
for path in os.getenv('FORCELLA_LUA_MODULES'):gmatch('[^\n]+') do
  -- Lets a module `require` the files beside it.
  package.path = path:match('^(.*[/\\])') .. '?.lua;' .. package.path
  for _, module in ipairs({ assert(loadfile(path))(schema) }) do table.insert(modules, module) end
end

local ANY_VALUE = true

-- By key and then by value, the modules whose filters match a tag.
local modules_by_tag = {}

local function add_rule(module, rule)
  local modules_by_value = modules_by_tag[rule[1]] or {}
  modules_by_tag[rule[1]] = modules_by_value
  for value in pairs(rule[2] or { [ANY_VALUE] = true }) do
    modules_by_value[value] = modules_by_value[value] or {}
    table.insert(modules_by_value[value], module)
  end
end

local unfiltered_modules = {}
for _, module in ipairs(modules) do
  if not module.filters then table.insert(unfiltered_modules, module) end
  for _, rules in ipairs(module.filters or {}) do
    for _, rule in ipairs(rules) do add_rule(module, rule) end
  end
end

-- Calls each module once per object, however many of its rules match.
local function call_modules(matching_modules, name, object)
  for index = 1, #matching_modules do
    local module = matching_modules[index]
    if module.last_object ~= object and module[name] then module[name](object) end
    module.last_object = object
  end
end

for _, name in ipairs({ 'process_node', 'process_way', 'process_relation' }) do
  osm2pgsql[name] = function(object)
    call_modules(unfiltered_modules, name, object)
    for key, value in next, object.tags do
      local modules_by_value = modules_by_tag[key]
      if modules_by_value then
        if modules_by_value[value] then call_modules(modules_by_value[value], name, object) end
        if modules_by_value[ANY_VALUE] then call_modules(modules_by_value[ANY_VALUE], name, object) end
      end
    end
  end
end
