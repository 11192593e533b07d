import { z } from 'zod';
import { geoUnitSummarySchema } from '../investigations/schemas.js';

const MIN_RADIUS_KM = 0.001;
const MAX_RADIUS_KM = 10;
/** About 1 cm in a coordinate. PostgreSQL reports an underflow for a number such as 5e-324. */
const PARAMETER_DECIMALS = 7;

const positionSchema = z
  .tuple([z.number(), z.number()])
  .meta({ id: 'GeoPosition', description: 'Longitude, then latitude.' });

const ringsSchema = z.array(z.array(positionSchema));

const geometrySchema = z
  .union([
    z.object({ type: z.literal('Polygon'), coordinates: ringsSchema }).meta({ id: 'GeoPolygon' }),
    z
      .object({ type: z.literal('MultiPolygon'), coordinates: z.array(ringsSchema) })
      .meta({ id: 'GeoMultiPolygon' }),
  ])
  .meta({ id: 'GeoUnitGeometry', description: 'GeoJSON, clipped to the box around the radius.' });

export const geoUnitSchema = z
  .object({
    id: z.string(),
    ...geoUnitSummarySchema.shape,
    distanceKm: z.number().min(0).meta({ description: '0 when the unit contains the point.' }),
    geometry: geometrySchema,
  })
  .meta({ id: 'GeoUnit' });
export type GeoUnit = z.infer<typeof geoUnitSchema>;

/** Unlike z.coerce.number, leaves a blank parameter invalid instead of reading it as 0. */
function parseNumberParameter(value: unknown): unknown {
  return typeof value === 'string' && value.trim()
    ? Number(Number(value).toFixed(PARAMETER_DECIMALS))
    : value;
}

export const searchAreaSchema = z.object({
  lat: z.preprocess(parseNumberParameter, z.number().min(-90).max(90)).nonoptional(),
  lon: z.preprocess(parseNumberParameter, z.number().min(-180).max(180)).nonoptional(),
  radiusKm: z
    .preprocess(parseNumberParameter, z.number().min(MIN_RADIUS_KM).max(MAX_RADIUS_KM))
    .default(MAX_RADIUS_KM),
});
export type SearchArea = z.infer<typeof searchAreaSchema>;
