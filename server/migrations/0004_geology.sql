CREATE TABLE geo_units (
  -- A hash of the other columns, so that an unchanged unit keeps its ID when its map is reloaded.
  id text PRIMARY KEY,
  source_citation text NOT NULL,
  name text NOT NULL,
  lithology text,
  age_name text,
  age_top_ma double precision,
  age_bottom_ma double precision,
  description text,
  color text CHECK (color ~ '^#[0-9a-f]{6}$'),
  CHECK (age_top_ma <= age_bottom_ma)
);

-- One valid polygon a row, never crossing longitude 180, so that bounding boxes stay small.
CREATE TABLE geo_unit_polygons (
  geo_unit_id text NOT NULL REFERENCES geo_units ON DELETE CASCADE,
  geometry geometry(Polygon, 4326) NOT NULL
);
CREATE INDEX ON geo_unit_polygons (geo_unit_id);
CREATE INDEX ON geo_unit_polygons USING gist (geometry);

-- The operator's staging table. It has no constraints, so that import_geo_units can name a bad row.
CREATE UNLOGGED TABLE geo_unit_import (
  name text,
  lithology text,
  age_name text,
  -- Text, because ogr2ogr writes a blank or non-numeric string to a number column as 0.
  age_top_ma text,
  age_bottom_ma text,
  description text,
  color text,
  geometry geometry,
  id serial PRIMARY KEY
);

-- Trims whitespace, no-break spaces included. Returns NULL for a blank value.
CREATE FUNCTION trim_map_text(value text) RETURNS text LANGUAGE sql IMMUTABLE AS $$
  SELECT nullif(btrim(value, E' \t\r\n\u00a0'), '')
$$;

-- Returns "#rrggbb", or NULL for a blank value.
CREATE FUNCTION parse_map_color(value text) RETURNS text LANGUAGE plpgsql IMMUTABLE AS $$
DECLARE
  digits text := lower(ltrim(trim_map_text(value), '#'));
  channels integer[];
BEGIN
  IF digits IS NULL OR digits ~ '^[0-9a-f]{6}$' THEN
    RETURN '#' || digits;
  ELSIF digits ~ '^[0-9a-f]{3}$' THEN
    RETURN '#' || regexp_replace(digits, '(.)', '\1\1', 'g');
  ELSIF digits ~ '^[0-9]{1,3}([,; ]+[0-9]{1,3}){2}$' THEN
    channels := regexp_split_to_array(digits, '[,; ]+');
    IF 255 >= ALL (channels) THEN
      RETURN '#' || lpad(to_hex(channels[1] * 65536 + channels[2] * 256 + channels[3]), 6, '0');
    END IF;
  END IF;
  RAISE 'color "%" is not hexadecimal ("#7db45b") or RGB ("125,180,91")', value;
END $$;

-- Returns millions of years, or NULL for a blank value.
CREATE FUNCTION parse_map_age(value text, column_name text) RETURNS double precision
LANGUAGE plpgsql IMMUTABLE AS $$
BEGIN
  value := trim_map_text(value);
  IF value !~* '^[+-]?([0-9]+\.?[0-9]*|\.[0-9]+)(e[+-]?[0-9]+)?$' THEN
    RAISE '% "%" is not a number', column_name, value;
  ELSIF value::double precision NOT BETWEEN 0 AND 4600 THEN
    RAISE '% % is not between 0 and 4600', column_name, value;
  END IF;
  RETURN value::double precision;
END $$;

CREATE FUNCTION parse_geo_unit(import_row geo_unit_import, citation text) RETURNS geo_units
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
    RAISE 'name is blank';
  END IF;
  IF unit.age_top_ma > unit.age_bottom_ma THEN
    SELECT unit.age_bottom_ma, unit.age_top_ma INTO unit.age_top_ma, unit.age_bottom_ma;
  END IF;

  unit.id := left(encode(sha256(convert_to(unit::text, 'UTF8')), 'hex'), 20);
  RETURN unit;
END $$;

-- True when an edge spans over 180 degrees of longitude, as from 179 to -179. An edge from -180 to
-- 180 does not count: it closes a polygon that circles the globe.
CREATE FUNCTION has_longitude_jump(part geometry) RETURNS boolean LANGUAGE plpgsql IMMUTABLE AS $$
BEGIN
  IF ST_XMax(part) - ST_XMin(part) <= 180 THEN
    RETURN false;
  END IF;
  RETURN EXISTS (
    SELECT FROM ST_DumpSegments(part)
    WHERE ST_XMax(geom) - ST_XMin(geom) > 180 AND ST_XMax(geom) - ST_XMin(geom) < 360
  );
END $$;

-- Converts one 2D polygon to valid WGS 84 geometry with longitudes from -180 to 180.
CREATE FUNCTION normalize_map_polygon(part geometry) RETURNS geometry LANGUAGE plpgsql STABLE AS $$
BEGIN
  part := CASE ST_SRID(part) WHEN 0 THEN ST_SetSRID(part, 4326) ELSE ST_Transform(part, 4326) END;
  IF NOT part @ ST_MakeEnvelope(-360, -90, 360, 90, 4326) THEN
    RAISE 'geometry is not in longitude and latitude: check its SRID and axis order';
  END IF;

  IF has_longitude_jump(part) THEN
    part := ST_ShiftLongitude(part);
    IF has_longitude_jump(part) THEN
      RAISE 'geometry crosses both longitude 0 and 180, as around a pole: split it at 180';
    END IF;
  END IF;

  IF NOT (ST_IsValidDetail(part)).valid THEN
    part := ST_MakeValid(part, 'method=structure keepcollapsed=false');
  END IF;

  IF ST_XMin(part) < -180 OR ST_XMax(part) > 180 THEN
    SELECT ST_Collect(
      ST_Intersection(ST_Translate(part, lon_offset, 0), ST_MakeEnvelope(-180, -90, 180, 90, 4326))
    ) INTO part FROM unnest(ARRAY[-360, 0, 360]) lon_offset;
  END IF;
  RETURN part;
END $$;

-- Lists the non-empty polygons of a geometry of any type, omitting its points and lines.
CREATE FUNCTION extract_polygons(shape geometry) RETURNS SETOF geometry LANGUAGE sql IMMUTABLE AS $$
  SELECT geom FROM ST_Dump(shape) WHERE GeometryType(geom) = 'POLYGON' AND NOT ST_IsEmpty(geom)
$$;

-- Replaces the units of `citation` with the rows of geo_unit_import, and empties that table.
-- JIT is off because the cost estimates of PostGIS would have it compile for every row.
CREATE PROCEDURE import_geo_units(citation text) LANGUAGE plpgsql SET jit = off AS $$
DECLARE
  import_row geo_unit_import;
  unit geo_units;
BEGIN
  LOCK TABLE geo_unit_import;
  citation := trim_map_text(citation);
  IF citation IS NULL THEN
    RAISE 'citation is blank';
  ELSIF NOT EXISTS (SELECT FROM geo_unit_import) THEN
    RAISE 'geo_unit_import is empty';
  END IF;

  DELETE FROM geo_units WHERE source_citation = citation;

  BEGIN
    FOR import_row IN SELECT * FROM geo_unit_import ORDER BY id LOOP
      unit := parse_geo_unit(import_row, citation);
      INSERT INTO geo_units VALUES (unit.*) ON CONFLICT (id) DO NOTHING;

      -- ST_ForceSFS converts curved and triangulated surfaces to polygons.
      INSERT INTO geo_unit_polygons (geo_unit_id, geometry)
      SELECT unit.id, normalized_part
      FROM extract_polygons(ST_Force2D(ST_ForceSFS(import_row.geometry))) part,
        extract_polygons(normalize_map_polygon(part)) normalized_part;
      IF NOT FOUND THEN
        RAISE 'geometry has no polygon with an area';
      END IF;
    END LOOP;
  EXCEPTION WHEN OTHERS THEN
    RAISE 'geo_unit_import row % (%): %', import_row.id, quote_nullable(import_row.name), SQLERRM
      USING ERRCODE = SQLSTATE,
        HINT = format('Update or delete the row WHERE id = %s, then call again.', import_row.id);
  END;

  TRUNCATE geo_unit_import RESTART IDENTITY;
END $$;
