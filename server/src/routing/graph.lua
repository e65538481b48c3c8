-- Replaces Valhalla's reading of tags. costing.ts has already written those of every way.

function ways_proc(tags)
  return 0, tags, 0, 0
end

-- Barriers have become ways of their own, so no node restricts anyone.
local CAR_ACCESS_MASK = 1

function nodes_proc()
  return 0, { access_mask = CAR_ACCESS_MASK }
end

function rels_proc(tags)
  return 1, tags
end
