import { parse } from 'papaparse';
import { buildCsv, buildGeoJson } from '@/src/lib/fieldbook/export/tables';
import { buildDraft, buildRecord } from '../../../support/builders';
import { buildFullRecord, buildNotebook, SPECIAL_TEXT } from '../../../support/exportBuilders';

function parseCsvRow(source, options?) {
  const csv = buildCsv(buildNotebook([source], options).records);
  return parse(csv, { header: true, skipEmptyLines: true }).data[0];
}

function parseFeature(source, options?) {
  return JSON.parse(buildGeoJson(buildNotebook([source], options).records)).features[0];
}

describe('CSV', () => {
  test('a row holds every field of its record', () => {
    expect(parseCsvRow(buildFullRecord({ id: 'record-1' }))).toEqual({
      id: 'record-1',
      title: 'Beach pebble',
      local_time: '2027-01-05T09:00:00+12:00',
      latitude: '50.625',
      longitude: '-115.25',
      accuracy_m: '6',
      evidence_type: 'Rock',
      mode: 'Quick Scan',
      determination: 'Oolitic chert',
      best_fit: 'Limestone',
      confidence: 'Medium',
      alternatives: 'Chert\nDolostone',
      observations: 'Round cream grains show rings.\nGrey crystals fill the gaps.',
      findings: 'Dilute acid: No fizz\nScratch hardness: The steel skids',
      notes: 'Loose on the shore.',
      tags: 'float\nthesis',
      map_units: 'Dakota Group',
      hazards: 'Unstable face. Stay back.',
      model: 'example-vision',
      test_summary: 'Your tests favour: Chert',
    });
  });

  test('the file starts with a byte order mark', () => {
    expect(buildCsv(buildNotebook([buildRecord()]).records)).toMatch(/^\ufeff"id",/);
  });

  test('a negative coordinate is an unquoted number', () => {
    expect(buildCsv(buildNotebook([buildFullRecord()]).records)).toContain(',50.625,-115.25,6,');
  });

  test.each(['=1+1', '+1', '-2 m below', '@SUM(A1)', '\t=1+1', ' =1+1', '=1+1\nsecond line'])(
    'the note %j is marked as text',
    (note) => {
      expect(parseCsvRow(buildRecord({ note })).notes).toBe(`'${note}`);
    },
  );

  test('markup, quotes, line breaks and emoji are unchanged', () => {
    expect(parseCsvRow(buildRecord({ note: SPECIAL_TEXT })).notes).toBe(SPECIAL_TEXT);
  });

  test('a draft has its note and position, and no mode', () => {
    const location = { lat: 1.5, lon: 2.5, accuracyMeters: null, photoId: null };

    expect(parseCsvRow(buildDraft({ note: 'Dip 38', location }))).toMatchObject({
      title: 'Creek bed boulder',
      notes: 'Dip 38',
      latitude: '1.5',
      longitude: '2.5',
      mode: '',
    });
  });

  test('a note under a verification step names its test', () => {
    const record = buildRecord();
    const userObservations = [
      { text: 'Hard', resultId: record.result.id, verificationStepIndex: 0 },
    ];

    expect(parseCsvRow({ ...record, userObservations }).notes).toBe('Scratch hardness: Hard');
  });

  test('without locations, the position and map units are empty', () => {
    expect(parseCsvRow(buildFullRecord(), { includesLocation: false })).toMatchObject({
      latitude: '',
      longitude: '',
      accuracy_m: '',
      map_units: '',
    });
  });
});

describe('GeoJSON', () => {
  test('a point has its longitude first', () => {
    expect(parseFeature(buildFullRecord()).geometry).toEqual({
      type: 'Point',
      coordinates: [-115.25, 50.625],
    });
  });

  test('a position on the equator and the prime meridian is a point', () => {
    expect(parseFeature(buildRecord({ lat: 0, lon: 0 })).geometry.coordinates).toEqual([0, 0]);
  });

  test('a record without a position has a null geometry', () => {
    expect(parseFeature(buildRecord()).geometry).toBeNull();
  });

  test('without locations, the geometry is null', () => {
    expect(parseFeature(buildFullRecord(), { includesLocation: false }).geometry).toBeNull();
  });

  test.each(['=1+1', SPECIAL_TEXT])('the note %j is unchanged', (note) => {
    expect(parseFeature(buildRecord({ note })).properties.notes).toBe(note);
  });
});
