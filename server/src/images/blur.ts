import type { Sharp } from 'sharp';

const MEASUREMENT_SIZE_PX = 768;
const COARSE_STEP_PX = 3;
const SHARPNESS_THRESHOLD = 0.17;

interface GreyscaleImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

/** Sums the squared second differences between pixels that are `indexStep` apart in memory. */
function sumDifferenceEnergy({ pixels, width, height }: GreyscaleImage, indexStep: number): number {
  let energy = 0;
  for (let y = COARSE_STEP_PX; y < height - COARSE_STEP_PX; y++) {
    for (let x = COARSE_STEP_PX; x < width - COARSE_STEP_PX; x++) {
      const index = y * width + x;
      const neighborSum = (pixels[index - indexStep] ?? 0) + (pixels[index + indexStep] ?? 0);
      const difference = neighborSum - 2 * (pixels[index] ?? 0);
      energy += difference * difference;
    }
  }
  return energy;
}

function measureAxisSharpness(image: GreyscaleImage, stride: number): number {
  const coarseEnergy = sumDifferenceEnergy(image, stride * COARSE_STEP_PX);
  return coarseEnergy === 0 ? 0 : sumDifferenceEnergy(image, stride) / coarseEnergy;
}

/**
 * Blur removes fine detail before coarse detail, so the ratio of the energy at 1 px to that at
 * 3 px measures it regardless of contrast. The lower axis decides, which detects motion blur.
 */
export async function detectBlur(source: Sharp): Promise<boolean> {
  const { data, info } = await source
    .resize(MEASUREMENT_SIZE_PX, MEASUREMENT_SIZE_PX, { fit: 'inside', withoutEnlargement: true })
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const image = { pixels: data, width: info.width, height: info.height };
  const sharpness = Math.min(
    measureAxisSharpness(image, 1),
    measureAxisSharpness(image, image.width),
  );
  return sharpness < SHARPNESS_THRESHOLD;
}
