import type { Feature, Point } from 'geojson';
import { unparse } from 'papaparse';
import { formatIsoCaptureTime } from '../../investigations/captureTime';
import { CONFIDENCE_LABELS, EVIDENCE_LABELS, MODE_LABELS } from '../../investigations/labels';
import {
  listFindingTexts,
  listHazardTexts,
  listNoteTexts,
  type ExportRecord,
} from './exportRecord';

/** Without it, Excel reads UTF-8 in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

/** Papa Parse's own pattern misses a formula that has a line break or leading whitespace. */
const FORMULA_START = /^\s*[=+\-@＝＋－＠]/;

function joinLines(texts: string[] = []): string | null {
  return texts.join('\n') || null;
}

/** Returns the columns of the CSV, which are also the properties of the GeoJSON. */
function buildRow(record: ExportRecord): Record<string, string | number | null> {
  const { result, position, mode } = record;
  const reading = record.summary && record.summary.reading;
  return {
    id: record.id,
    title: record.title,
    local_time: formatIsoCaptureTime(record),
    latitude: position && position.lat,
    longitude: position && position.lon,
    accuracy_m: position && position.accuracyMeters,
    evidence_type: EVIDENCE_LABELS[record.evidenceType],
    mode: mode && MODE_LABELS[mode],
    determination: record.determination,
    best_fit: result && result.primary.label,
    confidence: result && CONFIDENCE_LABELS[result.primary.confidence],
    alternatives: joinLines(result?.alternatives.map(({ label }) => label)),
    observations: joinLines(result?.observations),
    findings: joinLines(listFindingTexts(record)),
    notes: joinLines(listNoteTexts(record)),
    tags: joinLines(record.tags),
    map_units: joinLines(record.mapUnits.map(({ name }) => name)),
    hazards: joinLines(listHazardTexts(record)),
    model: result && result.modelName,
    test_summary: reading && `${reading.heading}: ${reading.name}`,
  };
}

export function buildCsv(records: ExportRecord[]): string {
  const csv = unparse(records.map(buildRow), {
    escapeFormulae: FORMULA_START,
    // An importer that also splits at semicolons or tabs then keeps each text in one cell.
    quotes: (value) => typeof value === 'string',
  });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}

export function buildGeoJson(records: ExportRecord[]): string {
  const features = records.map((record): Feature<Point | null> => {
    const { id, position } = record;
    return {
      type: 'Feature',
      id,
      geometry: position && { type: 'Point', coordinates: [position.lon, position.lat] },
      properties: buildRow(record),
    };
  });
  return JSON.stringify({ type: 'FeatureCollection', features });
}
