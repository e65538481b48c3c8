-- Set, together with the bounds, once osm2pgsql has finished. From then on an import can be resumed.
ALTER TABLE imports ADD COLUMN fingerprint text;
