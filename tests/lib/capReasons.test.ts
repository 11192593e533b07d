import type { ConfidenceCapReason } from '@/src/lib/api/generated/types.gen';
import { summarizeCapReasons } from '@/src/lib/investigations/capReasons';
import { buildResult } from '../support/builders';

function summarizeReasons(...confidenceCapReasons: ConfidenceCapReason[]) {
  return summarizeCapReasons(buildResult({ confidenceCapReasons }));
}

test('an uncapped result has no summary', () => {
  expect(summarizeReasons()).toBeNull();
});

test('each reason names its photos', () => {
  expect(
    summarizeReasons(
      { code: 'blurred_image', photoNumbers: [2] },
      { code: 'no_scale_reference', photoNumbers: [1, 2, 4] },
    ),
  ).toBe('At most Medium: photo 2 is blurred; photos 1, 2 and 4 have no scale.');
});

test('a rare claim replaces the weaker caps', () => {
  expect(
    summarizeReasons(
      { code: 'single_image', photoNumbers: [1] },
      { code: 'rare_claim', photoNumbers: [] },
    ),
  ).toBe('Held at Low: finds like this are rare.');
});
