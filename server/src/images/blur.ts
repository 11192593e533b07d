import type { Sharp } from 'sharp';

const COARSE_STEP_PX = 3;
/** Fitted on thumbnails of real photos and of their defocused and motion-blurred copies. */
const SHARPNESS_THRESHOLD = 0.12;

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

function measureSharpness(image: GreyscaleImage, stride: number): number {
  const coarseEnergy = sumDifferenceEnergy(image, stride * COARSE_STEP_PX);
  return coarseEnergy === 0 ? 0 : sumDifferenceEnergy(image, stride) / coarseEnergy;
}

/**
 * Blur removes fine detail before coarse detail, so the ratio of the energy at 1 px to that at
 * 3 px measures it regardless of contrast. Motion blur affects one direction only, so both axes
 * and both diagonals are measured.
 */
export async function detectBlur(thumbnail: Sharp): Promise<boolean> {
  const { data, info } = await thumbnail.greyscale().raw().toBuffer({ resolveWithObject: true });
  const image = { pixels: data, width: info.width, height: info.height };
  const strides = [1, image.width, image.width + 1, image.width - 1];
  return strides.some((stride) => measureSharpness(image, stride) < SHARPNESS_THRESHOLD);
}
