-- A draft on a phone holds only a unit's ID, and can be submitted long after a reload of the map.
CREATE TABLE deleted_geo_units (LIKE geo_units INCLUDING ALL);

CREATE FUNCTION archive_geo_unit() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO deleted_geo_units VALUES (OLD.*) ON CONFLICT (id) DO NOTHING;
  RETURN NULL;
END $$;

CREATE TRIGGER archive_geo_unit AFTER DELETE ON geo_units
  FOR EACH ROW EXECUTE FUNCTION archive_geo_unit();

-- Trims whitespace, no-break spaces included. Returns NULL for a blank value or a placeholder.
-- "Na" and "Nd" are unit symbols, so those two placeholders match only in a single letter case.
CREATE OR REPLACE FUNCTION trim_map_text(value text) RETURNS text LANGUAGE sql IMMUTABLE AS $$
  SELECT trimmed FROM btrim(value, E' \t\r\n\u00a0') AS trimmed
  WHERE trimmed !~ '^([-–—_.? ]*|NA|na|ND|nd|(-99+|9999+)(\.0*)?)$'
    AND regexp_replace(btrim(trimmed, '<>()[]#.'), '[\s_-]', '', 'g') !~* '(?x)^(
      n[/.][ad] | nan | nil | none(given)? | null | blank | missing | tbd
      | no(data|value|information|description|name|age)(available|given|provided)?
      | (age|name|lithology|description|data)? (un|not)(
        applicable | assigned | available | dated | defined | described | determined | entered
        | given | known | mapped | named | reported | specified
      ) (age|lithology)?
    )$'
$$;

CREATE OR REPLACE FUNCTION parse_geo_unit(import_row geo_unit_import, citation text) RETURNS geo_units
LANGUAGE plpgsql STABLE AS $$
DECLARE
  unit geo_units;
BEGIN
  unit.source_citation := citation;
  unit.name := trim_map_text(import_row.name);
  unit.lithology := trim_map_text(import_row.lithology);
  unit.age_name := trim_map_text(import_row.age_name);
  unit.age_top_ma := parse_map_age(import_row.age_top_ma, 'age_top_ma');
  unit.age_bottom_ma := parse_map_age(import_row.age_bottom_ma, 'age_bottom_ma');
  unit.description := trim_map_text(import_row.description);
  unit.color := parse_map_color(import_row.color);

  IF unit.name IS NULL THEN
    RAISE 'name is blank or a placeholder';
  END IF;
  -- A shapefile writes a missing number as 0.
  IF unit.age_top_ma = 0 AND unit.age_bottom_ma = 0 THEN
    SELECT NULL, NULL INTO unit.age_top_ma, unit.age_bottom_ma;
  ELSIF unit.age_top_ma > unit.age_bottom_ma THEN
    SELECT unit.age_bottom_ma, unit.age_top_ma INTO unit.age_top_ma, unit.age_bottom_ma;
  END IF;

  unit.id := left(encode(sha256(convert_to(unit::text, 'UTF8')), 'hex'), 20);
  RETURN unit;
END $$;

-- Applies the same rules to stored units. A changed attachment increments its record's version.
UPDATE geo_units SET name = coalesce(trim_map_text(name), 'Unnamed unit'),
  lithology = trim_map_text(lithology), age_name = trim_map_text(age_name),
  description = trim_map_text(description);

UPDATE map_contexts SET name = coalesce(trim_map_text(name), 'Unnamed unit'),
  lithology = trim_map_text(lithology), age_name = trim_map_text(age_name),
  description = trim_map_text(description);

UPDATE geo_units SET age_top_ma = NULL, age_bottom_ma = NULL
WHERE age_top_ma = 0 AND age_bottom_ma = 0;

UPDATE map_contexts SET age_top_ma = NULL, age_bottom_ma = NULL
WHERE age_top_ma = 0 AND age_bottom_ma = 0;

-- A polygon that has only placeholders is unmapped ground.
DELETE FROM geo_units WHERE name = 'Unnamed unit'
  AND num_nonnulls(lithology, age_name, age_top_ma, age_bottom_ma, description) = 0;
