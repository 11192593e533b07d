import { buildPdfHtml } from '@/src/lib/fieldbook/export/pdfDocument';
import { buildImage, buildRecord } from '../../../support/builders';
import { buildFullRecord, buildNotebook, SPECIAL_TEXT } from '../../../support/exportBuilders';
import {
  buildCandidate,
  buildFinding,
  buildTestableResult,
  buildTestedRecord,
} from '../../../support/resultBuilders';

const FONTS = { regular: '', semibold: '', mono: '' };
const PHOTO = { base64: 'AAAA', format: 'jpeg', width: 1200, height: 900, isPreview: false };

function buildHtml(records, { photo = PHOTO, ...options } = {}) {
  const notebook = buildNotebook(records, options);
  const ids = photo ? notebook.records.flatMap(({ photos }) => photos.map(({ id }) => id)) : [];
  return buildPdfHtml(notebook, new Map(ids.map((id) => [id, photo])), FONTS);
}

/** Returns the text of the document, with one space for each run of tags and whitespace. */
function buildText(records, options?) {
  return buildHtml(records, options)
    .replace(/<head>.*<\/head>|<[^>]*>/gs, ' ')
    .replace(/&#(\d+);/g, (_, codePoint) => String.fromCodePoint(codePoint))
    .replace(/\s+/g, ' ');
}

function buildReassessedRecord() {
  const previousResult = buildTestableResult({ createdAt: '2027-01-08T10:00:00Z' });
  const findings = [buildFinding(previousResult, 0, 'It turned green')];
  return buildTestedRecord({
    result: { primary: buildCandidate('Malachite'), priorFindings: findings },
    previousResults: [previousResult],
    findings,
  });
}

test.each([
  ['time and position', '5 Jan 2027, 09:00 (UTC+12) · 50.6250° N, 115.2500° W ±6 m'],
  ['hazard', 'Unstable face. Stay back.'],
  ['determination', 'Your determination Oolitic chert'],
  ['note', 'Your notes Loose on the shore.'],
  ['map unit', 'Dakota Group , Early Cretaceous Regional context — not proof'],
  ['observations', 'Observations · by the AI model, from the photo 1 Round cream grains'],
  ['interpretation', 'Interpretation · by the AI model Limestone · Medium confidence.'],
  ['findings', 'Dilute acid No fizz Chert Limestone, dolostone'],
  ['open tests', 'Hand lens Not done'],
  ['disclaimer and model', 'qualified judgement. AI model: example-vision.'],
])('a record shows its %s', (_name, expectedText) => {
  expect(buildText([buildFullRecord()])).toContain(expectedText);
});

test('a single record without a result has the disclaimer', () => {
  expect(buildText([buildRecord({ result: null })])).toContain('qualified judgement.');
});

test('several records get a first page that lists them, oldest first', () => {
  const records = [
    buildRecord({ title: 'Stop 2', result: null, capturedAt: '2027-01-09T10:00:00Z' }),
    buildRecord({ title: 'Stop 1', result: null, capturedAt: '2027-01-05T10:00:00Z' }),
  ];

  expect(buildText(records)).toContain(
    'Fieldbook Mary Anning · 5 Jan – 9 Jan 2027 · 2 records No. Record Local time 1 Stop 1 5 Jan 2027, 10:00 2 Stop 2',
  );
});

test('a single record has no list', () => {
  expect(buildText([buildRecord()])).toMatch(/^ Quarry block Rock/);
});

test('the first page says when the sync was incomplete', () => {
  expect(buildText([buildRecord(), buildRecord()], { isIncomplete: true })).toContain(
    'Records may be missing',
  );
});

test('a ring is centred on the point of its observation', () => {
  const observationMarks = [{ photoNumber: 1, point: { x: 200, y: 800 } }];
  const photo = { ...PHOTO, height: 1200 };

  expect(buildHtml([buildTestedRecord({ result: { observationMarks } })], { photo })).toMatch(
    /viewBox="0 0 355 355".*<circle cx="71" cy="284" r="24"/s,
  );
});

test('the analysed photo comes before the other photos of a saved record', () => {
  const images = [buildImage({ id: 'saved' }), buildImage({ id: 'analysed' })];
  const record = buildTestedRecord({ images, result: { analyzedImageIds: ['analysed'] } });

  expect(buildNotebook([record]).records[0].photos).toMatchObject([
    { id: 'analysed' },
    { id: 'saved' },
  ]);
});

test('a PNG is embedded with its own media type', () => {
  expect(buildHtml([buildRecord()], { photo: { ...PHOTO, format: 'png' } })).toContain(
    'href="data:image/png;base64,AAAA"',
  );
});

test('a preview is captioned as one', () => {
  expect(buildText([buildRecord()], { photo: { ...PHOTO, isPreview: true } })).toContain(
    'Preview: the full-size photo wasn’t available',
  );
});

test('an unavailable photo is named', () => {
  expect(buildText([buildRecord()], { photo: null })).toContain('Photo 1 wasn’t available');
});

test('a reassessed result lists the findings that it was made with', () => {
  expect(buildText([buildReassessedRecord()])).toContain(
    'Made with your findings: Dilute acid: It turned green',
  );
});

test('a previous result is dated and keeps its findings', () => {
  expect(buildText([buildReassessedRecord()])).toMatch(
    /Earlier Interpretation · by the AI model, 8 Jan 2027, 10:00 Limestone .* It turned green Limestone, chert, dolostone/,
  );
});

test('a follow-up names who asked and who answered', () => {
  const followUps = [{ kind: 'question', status: 'answered', question: 'Why?', answer: 'Quartz.' }];

  expect(buildText([buildRecord({ followUps })])).toContain(
    'You asked · Why? The AI model answered · Quartz.',
  );
});

test('without locations, the position and map units are left out', () => {
  expect(
    buildText([buildFullRecord(), buildFullRecord()], { includesLocation: false }),
  ).not.toMatch(/50\.6|115\.2|±|Dakota|Map context/);
});

test('without locations, a map unit is removed from the reasoning', () => {
  const primary = buildCandidate('Sandstone', { reasoning: 'The Dakota Group is mapped here.' });

  expect(
    buildText([buildFullRecord({ result: { primary } })], { includesLocation: false }),
  ).toContain('The [map unit] is mapped here.');
});

test('without locations, a map unit is removed from a label and the headline', () => {
  const record = buildFullRecord({
    title: 'Rock, 5 Jan, 09:00',
    determination: null,
    choices: {},
    result: { primary: buildCandidate('Dakota sandstone') },
  });

  expect(buildHtml([record], { includesLocation: false })).not.toContain('Dakota');
});

test('markup, quotes, line breaks and emoji in a note stay text', () => {
  expect(buildHtml([buildRecord({ note: SPECIAL_TEXT })])).toContain(
    '&lt;script&gt;alert(&quot;a&quot;, &#39;b&#39;);&lt;/script&gt;\nSecond line &#129704;',
  );
});

test('no text of a record can open an element', () => {
  const text = '<script>';
  const record = buildFullRecord({
    title: text,
    determination: text,
    tags: [text],
    choices: { 0: text },
    result: { primary: buildCandidate(text), observations: [text], modelName: text },
  });

  expect(buildHtml([record, buildRecord()], { authorName: text })).not.toContain(text);
});

test.each([
  ['Stop 6/7: "ford" #2?', 'Stop 6 7 ford 2'],
  ['花崗岩', '花崗岩'],
  ['../..', 'Fieldbook'],
  ['Rock, 9 Jan, 09:38', 'Granite'],
])('the file of the record "%s" is named "%s"', (title, expectedName) => {
  expect(buildNotebook([buildRecord({ title })]).name).toBe(expectedName);
});

test('the file name says when the sync was incomplete', () => {
  expect(buildNotebook([buildRecord(), buildRecord()], { isIncomplete: true }).name).toBe(
    'Fieldbook 2027-01-09 incomplete',
  );
});
