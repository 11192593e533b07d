import { describe, expect, test } from 'vitest';
import { matchesLabel } from '../../src/evaluation/labelMatch.js';
import { formatSummary } from '../../src/evaluation/report.js';
import { renderReportPage } from '../../src/evaluation/reportPage.js';
import { runPipeline } from '../support/pipeline.js';
import { createStubModel } from '../support/stubModel.js';

test.each([
  ['Coarse pink Granite', 'granite', true],
  ['Mica schist with garnets', 'garnet-mica schist', true],
  ['Roche moutonnée', 'roche moutonnee', true],
  ['Haematite', 'hematite', true],
  ['Columnar jointing', 'columnar joints', true],
  ['Cross-bedded sandstone', 'cross bedding', true],
  ['Faulted dyke', 'dike and fault', true],
  ['Greywacke', 'graywacke', true],
  ['Baryte with sulphides', 'sulfide in barite', true],
  ['Fossilised mollusc mould', 'fossilized mollusk molds', true],
  ['Granitic cobble', 'granite', true],
  ['Honeycomb coral', 'Favosites | honeycomb coral | tabulate coral', true],
  ['Dolerite', 'diabase or dolerite', true],
  ['Non-foliated marble', 'marble', true],
  ['Non-conformity', 'nonconformity', true],
  ['Mudcracks', 'mud cracks', true],
  ['Cross-bedded sandstone', 'crossbedding', true],
  ['Non-foliated marble', 'foliated marble', false],
  ['Sandstone', 'sand', false],
  ['Granitic gneiss', 'granite', false],
  ['Slag, not a meteorite', 'meteorite', false],
  ['Granite', 'basalt|', false],
  ['Quartzite', 'quartz', false],
  ['Schist', 'garnet schist', false],
  ['Granite', '?', false],
])('matchesLabel(%j, %j) is %s', (actualLabel, expectedLabel, expected) => {
  expect(matchesLabel(actualLabel, expectedLabel)).toBe(expected);
});

const result = await runPipeline(createStubModel());

function buildEvaluation(fields = {}) {
  return {
    image: { filePath: 'a.jpg', label: 'granite' },
    previewJpeg: Buffer.from('jpeg'),
    hazards: [],
    result,
    callCount: 2,
    usages: [],
    firstObservations: [],
    durationMs: 1000,
    ...fields,
  };
}

describe('formatSummary', () => {
  test('latency percentiles use the nearest rank', () => {
    const evaluations = Array.from({ length: 20 }, (_, index) =>
      buildEvaluation({ durationMs: (20 - index) * 1000 }),
    );

    expect(formatSummary(evaluations)).toContain('Latency of valid runs: p50 10.0 s, p95 19.0 s');
  });

  test('token use includes the calls of failed runs', () => {
    const usage = { inputTokens: 1000, outputTokens: 200 };
    const evaluations = [
      buildEvaluation({ usages: [usage, usage] }),
      buildEvaluation({
        usages: [usage],
        result: undefined,
        failure: { code: 'unusable_evidence' },
      }),
    ];

    expect(formatSummary(evaluations)).toContain(
      'Tokens: 3000 input, 600 output (mean per run: 1500, 300)',
    );
  });
});

describe('renderReportPage', () => {
  test('an embedded photo has a numbered mark at each point', () => {
    const observationMarks = [{ point: null }, { point: { x: 125, y: 900 } }];

    const page = renderReportPage('model', [
      buildEvaluation({ result: { ...result, observationMarks } }),
    ]);

    expect(page).toContain(
      'src="data:image/jpeg;base64,anBlZw=="><b style="left:12.5%;top:90%">2</b></figure>',
    );
  });

  test('a failed run shows its hazard', () => {
    const failure = { code: 'unusable_evidence', message: 'isGeological is false.' };
    const evaluation = buildEvaluation({
      result: undefined,
      failure,
      hazards: ['possible_ordnance'],
    });

    expect(renderReportPage('model', [evaluation])).toContain('This could be ordnance');
  });

  test('markup in any text is escaped', () => {
    const markup = '"><script>';
    const evaluation = buildEvaluation({
      image: { filePath: markup, label: markup },
      result: JSON.parse(JSON.stringify(result), (_key, value) =>
        typeof value === 'string' ? markup : value,
      ),
    });

    expect(renderReportPage(markup, [evaluation])).not.toContain('<script');
  });
});
