import { z } from 'zod';
import type { GeoPosition, GeoUnit } from '../api/generated/types.gen';
import { zGeoUnit } from '../api/generated/zod.gen';
import type { Coordinates } from '../formatting';
import { deleteValue, readValue, writeValue } from '../keyValueStorage';
import { createWriteLock } from '../writeLock';
import { findMinimum } from './findMinimum';
import { computeDistanceMeters, listPolygons } from './geometry';

const MAX_AREA_COUNT = 10;
/** Android cannot read an AsyncStorage value of 2 MB. */
const MAX_AREA_BYTES = 1_500_000;
/** About 5 km. Each cell of this grid keeps one area, so that short pans do not evict the rest. */
const CELL_DEGREES = 0.05;
/** From further away, an area is off the screen. */
const MAX_VIEW_DISTANCE_METERS = 20_000;
/** The server rounds coordinates to five decimals. */
const STEPS_PER_DEGREE = 100_000;

/** The result of one lookup. */
export interface MapArea {
  center: Coordinates;
  loadedAt: string;
  /** Nearest first. */
  units: GeoUnit[];
}

export interface MapAreaStore {
  /** Resolves to the nearest stored area that is in view from `center`. */
  findArea(center: Coordinates): Promise<MapArea | null>;
  saveArea(area: MapArea): Promise<void>;
  closeWrites(): Promise<void>;
}

/** Most recently loaded first. */
const indexSchema = z.array(
  z.object({ center: z.object({ lat: z.number(), lon: z.number() }), loadedAt: z.string() }),
);

const storedUnitSchema = zGeoUnit
  .omit({ geometry: true })
  .extend({ polygons: z.array(z.array(z.array(z.number()))) });
type StoredUnit = z.infer<typeof storedUnitSchema>;

/** Stores each vertex as integer steps from the previous one, which more than halves the size. */
function encodeRing(ring: GeoPosition[]): number[] {
  const steps = ring.flat().map((degrees) => Math.round(degrees * STEPS_PER_DEGREE));
  return steps.map((step, index) => step - (steps[index - 2] ?? 0));
}

function decodeRing(deltas: number[]): GeoPosition[] {
  const ring: GeoPosition[] = [];
  let lonSteps = 0;
  let latSteps = 0;
  for (let index = 0; index < deltas.length; index += 2) {
    lonSteps += deltas[index] ?? 0;
    latSteps += deltas[index + 1] ?? 0;
    ring.push([lonSteps / STEPS_PER_DEGREE, latSteps / STEPS_PER_DEGREE]);
  }
  return ring;
}

/** Omits the furthest units of an area that exceeds MAX_AREA_BYTES. */
function encodeUnits(units: GeoUnit[]): StoredUnit[] {
  const storedUnits: StoredUnit[] = [];
  let byteCount = 0;
  for (const unit of units) {
    const { geometry, ...fields } = unit;
    const storedUnit = {
      ...fields,
      polygons: listPolygons(unit).map(({ rings }) => rings.map(encodeRing)),
    };
    byteCount += new TextEncoder().encode(JSON.stringify(storedUnit)).length;
    if (byteCount > MAX_AREA_BYTES) break;
    storedUnits.push(storedUnit);
  }
  return storedUnits;
}

function decodeUnit({ polygons, ...fields }: StoredUnit): GeoUnit {
  const coordinates = polygons.map((rings) => rings.map(decodeRing));
  return { ...fields, geometry: { type: 'MultiPolygon', coordinates } };
}

export function isAreaInView(area: Pick<MapArea, 'center'>, center: Coordinates): boolean {
  return computeDistanceMeters(center, area.center) <= MAX_VIEW_DISTANCE_METERS;
}

/** Keeps the last areas for offline use, in the cache directory that sign-out erases. */
export function createMapAreaStore(userId: string): MapAreaStore {
  const directory = `${userId}/cache/mapAreas`;
  const indexKey = `${directory}/index`;
  const { runWrite, closeWrites } = createWriteLock();

  function getUnitsKey({ center }: Pick<MapArea, 'center'>): string {
    return `${directory}/${Math.round(center.lat / CELL_DEGREES)},${Math.round(center.lon / CELL_DEGREES)}`;
  }

  async function readIndex(): Promise<z.infer<typeof indexSchema>> {
    return (await readValue(indexKey, indexSchema)) ?? [];
  }

  return {
    async findArea(center) {
      const entry = findMinimum(await readIndex(), (area) =>
        computeDistanceMeters(center, area.center),
      );
      if (!entry || !isAreaInView(entry, center)) return null;
      const storedUnits = await readValue(getUnitsKey(entry), z.array(storedUnitSchema));
      return storedUnits ? { ...entry, units: storedUnits.map(decodeUnit) } : null;
    },
    saveArea: ({ units, ...entry }) =>
      runWrite(async () => {
        const unitsKey = getUnitsKey(entry);
        const entries = [
          entry,
          ...(await readIndex()).filter((other) => getUnitsKey(other) !== unitsKey),
        ];
        // Eviction comes first, so that it makes room on a full phone.
        for (const evicted of entries.slice(MAX_AREA_COUNT))
          await deleteValue(getUnitsKey(evicted));
        await writeValue(unitsKey, encodeUnits(units));
        await writeValue(indexKey, entries.slice(0, MAX_AREA_COUNT));
      }),
    closeWrites,
  };
}
