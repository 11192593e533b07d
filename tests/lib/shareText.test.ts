import { buildShareText } from '@/src/lib/investigations/shareText';
import { buildRecord, buildResult, NOW } from '../support/builders';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
});

test('the text has every section in order, and ends with the disclaimer', () => {
  expect(buildShareText(buildRecord(), buildResult())).toBe(`Quarry block
Rock · Quick Scan · 9 Jan, 09:38

OBSERVATIONS
1. Coarse crystals interlock.
2. Grey glassy grains fill the gaps.

INTERPRETATION
Granite (Medium confidence). It cooled slowly. Based on observation 1.

ALTERNATIVES
Syenite (Low confidence). It may lack quartz. Based on observation 2.

LIMITATIONS
• Hardness is unknown.

SUGGESTED VERIFICATION
A. Scratch hardness: Scratch a grey grain. Point the blade away from you.

AI model: example-vision

Handlens supports investigation and learning only. It does not replace field verification, laboratory work, regulatory assessment or qualified judgement.`);
});

test('a hazard comes before the observations', () => {
  const record = buildRecord({
    hazardNotices: [{ hazard: 'unstable_face', title: 'Unstable face', message: 'Stay back.' }],
  });

  expect(buildShareText(record, buildResult())).toContain(
    'WARNING\nUnstable face. Stay back.\n\nOBSERVATIONS',
  );
});

test('a comparison is included', () => {
  const result = buildResult({ comparison: 'Photo 2 is coarser.' });

  expect(buildShareText(buildRecord(), result)).toContain('COMPARISON\nPhoto 2 is coarser.');
});

test('the coordinates and the note are left out', () => {
  const record = buildRecord({ lat: 39.67, lon: -105.2, note: 'Behind the barn' });

  expect(buildShareText(record, buildResult())).not.toMatch(/39\.67|105\.2|barn/);
});
