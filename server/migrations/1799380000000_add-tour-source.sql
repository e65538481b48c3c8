-- Each tour tells the app where it comes from.
UPDATE tours SET summary = summary::jsonb
  || jsonb_build_object('source', CASE source WHEN 'osm' THEN 'mapped' ELSE source END);
