/** Kilometres east and north of the map's centre. */
export type Offset = [eastKm: number, northKm: number];

const HALF_EXTENT_KM = 32;
const VERTEX_SPACING_KM = 0.05;
const OCTAVE_COUNT = 6;

/** The belts strike north-north-west. */
const STRIKE_SLOPE = -0.27;

/** Deterministic fractal noise, roughly from -1 to 1, with a longest wavelength of 2π. */
function computeNoise(position: number, seed: number): number {
  let sum = 0;
  for (let octave = 0; octave < OCTAVE_COUNT; octave++) {
    const phase = 1000 * Math.sin(12.9898 * seed + 78.233 * octave);
    sum += 0.6 * 0.5 ** octave * Math.sin(2.13 ** octave * position + phase);
  }
  return sum;
}

function listSteps(start: number, end: number): number[] {
  const stepCount = Math.round((end - start) / VERTEX_SPACING_KM);
  return Array.from(
    { length: stepCount + 1 },
    (_, index) => start + ((end - start) * index) / stepCount,
  );
}

/** Closes a line that runs from the south edge to the north edge around the area east of it. */
function closeEastward(line: Offset[]): Offset[] {
  return [...line, [HALF_EXTENT_KM, HALF_EXTENT_KM], [HALF_EXTENT_KM, -HALF_EXTENT_KM]];
}

export function buildExtentOutline(): Offset[] {
  return closeEastward([
    [-HALF_EXTENT_KM, -HALF_EXTENT_KM],
    [-HALF_EXTENT_KM, HALF_EXTENT_KM],
  ]);
}

/** The area east of a contact. All contacts share one bend, and each adds noise of its own. */
export function buildBeltOutline(baseKm: number): Offset[] {
  return closeEastward(
    listSteps(-HALF_EXTENT_KM, HALF_EXTENT_KM).map((northKm) => {
      const bendKm = 0.9 * (computeNoise(northKm / 3.5, 1) - computeNoise(0, 1));
      const noiseKm = 0.2 * computeNoise(northKm / 1.1, baseKm);
      return [baseKm + STRIKE_SLOPE * northKm + bendKm + noiseKm, northKm];
    }),
  );
}

/** A valley floor that starts at a point and widens toward the east edge. */
export function buildValleyOutline([startEastKm, startNorthKm]: Offset): Offset[] {
  function buildBank(side: 1 | -1): Offset[] {
    return listSteps(startEastKm, HALF_EXTENT_KM).map((eastKm) => {
      const lengthKm = eastKm - startEastKm;
      const axisKm = startNorthKm + 0.6 * computeNoise(eastKm / 2, startNorthKm);
      const halfWidthKm = 0.12 * Math.tanh(lengthKm / 2) + 0.01 * lengthKm;
      return [eastKm, axisKm + side * halfWidthKm * (1 + 0.6 * computeNoise(eastKm, side))];
    });
  }
  return [...buildBank(-1), ...buildBank(1).reverse()];
}

export function buildStockOutline([eastKm, northKm]: Offset, meanRadiusKm: number): Offset[] {
  return listSteps(VERTEX_SPACING_KM, 2 * Math.PI * meanRadiusKm).map((arcKm) => {
    const cosine = Math.cos(arcKm / meanRadiusKm);
    const sine = Math.sin(arcKm / meanRadiusKm);
    const noise = computeNoise(2 * cosine + sine, eastKm) + computeNoise(2 * sine, northKm);
    const radiusKm = meanRadiusKm * (1 + 0.22 * noise);
    return [eastKm + 0.8 * radiusKm * cosine, northKm + 1.2 * radiusKm * sine];
  });
}
