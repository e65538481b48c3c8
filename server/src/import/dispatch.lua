-- The entry of the osm2pgsql flex run. It lets several features share one pass over the file.
--
-- A module receives the import's schema (`local schema = ...`), defines its tables in it, and
-- returns a table with any of the callbacks below. Modules share each object and must not change it.

local schema = os.getenv('FORCELLA_SCHEMA')

-- Lets a module `require` another feature's file, such as 'base-map.tag_values'.
package.path = osm2pgsql.config_dir .. '/../?.lua;' .. package.path

local modules = {}
for path in os.getenv('FORCELLA_LUA_MODULES'):gmatch('[^\n]+') do
  -- Lets a module `require` the files beside it.
  package.path = path:match('^(.*[/\\])') .. '?.lua;' .. package.path
  modules[#modules + 1] = assert(loadfile(path))(schema)
end

for _, name in ipairs({ 'process_node', 'process_way', 'process_relation' }) do
  local callbacks = {}
  for _, module in ipairs(modules) do
    callbacks[#callbacks + 1] = module[name]
  end
  if #callbacks > 0 then
    osm2pgsql[name] = function(object)
      for index = 1, #callbacks do
        callbacks[index](object)
      end
    end
  end
end
