-- The entry of the osm2pgsql flex run. It lets several features share one pass over the file.
--
-- A module receives the import's schema (`local schema = ...`), defines its tables in it, and
-- returns a table with any of the callbacks below. Modules share each object and must not change it.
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
  modules[#modules + 1] = assert(loadfile(path))(schema)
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

for _, module in ipairs(modules) do
  for _, rules in ipairs(module.filters or {}) do
    for _, rule in ipairs(rules) do add_rule(module, rule) end
  end
end

local function mark_modules(matching_modules, object)
  for index = 1, #matching_modules do matching_modules[index].matched_object = object end
end

for _, name in ipairs({ 'process_node', 'process_way', 'process_relation' }) do
  osm2pgsql[name] = function(object)
    for key, value in next, object.tags do
      local modules_by_value = modules_by_tag[key]
      if modules_by_value then
        if modules_by_value[value] then mark_modules(modules_by_value[value], object) end
        if modules_by_value[ANY_VALUE] then mark_modules(modules_by_value[ANY_VALUE], object) end
      end
    end
    for index = 1, #modules do
      local module = modules[index]
      if (module.matched_object == object or not module.filters) and module[name] then module[name](object) end
    end
  end
end
