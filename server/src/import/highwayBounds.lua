local schema = ...

local highway_bounds = osm2pgsql.define_way_table('highway_bounds', {
  { column = 'west', type = 'real' },
  { column = 'south', type = 'real' },
  { column = 'east', type = 'real' },
  { column = 'north', type = 'real' },
}, { schema = schema })

local function process_way(object)
  if object.tags.highway then
    local west, south, east, north = object:get_bbox()
    highway_bounds:insert({ west = west, south = south, east = east, north = north })
  end
end

return { process_way = process_way }
