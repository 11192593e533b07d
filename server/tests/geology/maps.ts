import { beforeEach } from 'vitest';
import { startTestServer, type TestServer } from '../support/testServer.js';
import type { TestUser } from '../support/users.js';

export function formatRing(west: number, south: number, east: number, north: number) {
  return `(${west} ${south},${east} ${south},${east} ${north},${west} ${north},${west} ${south})`;
}

export function formatBox(west: number, south: number, east: number, north: number) {
  return `POLYGON(${formatRing(west, south, east, north)})`;
}

/** Starts a server whose map tables are emptied before each test. */
export async function startMapServer() {
  const server = await startTestServer();
  beforeEach(async () => {
    await server.pool.query('DELETE FROM geo_units; TRUNCATE geo_unit_import RESTART IDENTITY');
  });
  return server;
}

/** Each row overrides the columns of a unit that contains latitude 0, longitude 0. */
export async function stageRows(server: TestServer, rows: object[]) {
  for (const overrides of rows) {
    const row = { name: 'Shale', geometry: formatBox(-0.01, -0.01, 0.01, 0.01), ...overrides };
    const placeholders = Object.keys(row).map((_column, index) => `$${index + 1}`);
    await server.pool.query(
      `INSERT INTO geo_unit_import (${Object.keys(row)}) VALUES (${placeholders})`,
      Object.values(row),
    );
  }
}

export async function importMap(server: TestServer, rows: object[], citation = 'Survey A') {
  await stageRows(server, rows);
  await server.pool.query('CALL import_geo_units($1)', [citation]);
}

export async function listUnits(user: TestUser, query = {}) {
  const request = user.api.get('/geounits').query({ lat: 0, lon: 0, ...query });
  return (await request.expect(200)).body;
}

/** Returns `[name, distanceKm]` of each unit, in response order. */
export async function listDistances(user: TestUser, query = {}) {
  return (await listUnits(user, query)).map(({ name, distanceKm }) => [name, distanceKm]);
}

/** Returns `[west, south, east, north]` of a ring. */
export function computeBounds(ring: number[][]) {
  const longitudes = ring.map(([lon]) => lon);
  const latitudes = ring.map(([, lat]) => lat);
  return [Math.min, Math.max].flatMap((select) => [select(...longitudes), select(...latitudes)]);
}

export function listNames(units: { name: string }[]) {
  return units.map(({ name }) => name);
}

export function attachUnit(user: TestUser, investigationId: string, geoUnitId: string) {
  return user.api.post(`/investigations/${investigationId}/map-contexts`).send({ geoUnitId });
}

export function detachUnit(user: TestUser, investigationId: string, mapContextId: string) {
  return user.api.delete(`/investigations/${investigationId}/map-contexts/${mapContextId}`);
}
