import { buildShortText } from '@/src/lib/fieldbook/export/shortText';
import { buildRecord } from '../../../support/builders';
import { buildFullRecord, buildNotebook } from '../../../support/exportBuilders';

function buildText(record, options?) {
  return buildShortText(buildNotebook([record], options).records[0]);
}

test('the text has the hazard, determination and findings, and ends with the disclaimer', () => {
  expect(buildText(buildFullRecord())).toBe(`Beach pebble
Rock · Quick Scan · 5 Jan 2027, 09:00 (UTC+12)
50.6250° N, 115.2500° W ±6 m

WARNING
Unstable face. Stay back.

YOUR DETERMINATION
Oolitic chert

INTERPRETATION
Your tests favour: Chert
The photo alone suggested limestone.
AI model: example-vision

YOUR FINDINGS
Dilute acid: No fizz
Scratch hardness: The steel skids

Regional context — not proof of specimen identity
Dakota Group

Handlens supports investigation and learning only. It does not replace field verification, laboratory work, regulatory assessment or qualified judgement.`);
});

test('an untested result has its confidence and alternatives', () => {
  expect(buildText(buildRecord())).toContain(
    'Best fit · not tested: Granite (Medium confidence)\nCould also be syenite.',
  );
});

test('without the location, the coordinates, map units and note are left out', () => {
  expect(buildText(buildFullRecord(), { includesLocation: false })).not.toMatch(
    /50\.6|115\.2|Dakota|shore/,
  );
});

test('a record without a result has its note', () => {
  expect(buildText(buildRecord({ result: null, note: 'Dip 38' }))).toContain('YOUR NOTES\nDip 38');
});
