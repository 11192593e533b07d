import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { getFailureCode } from '../analysis/analysisError.js';
import type { Evidence } from '../analysis/evidence.js';
import { parseOutput } from '../analysis/modelCall.js';
import { observationOutputSchema } from '../analysis/outputSchemas.js';
import { analyzeEvidence } from '../analysis/pipeline.js';
import type { FailureCode, Hazard, ResultContent } from '../analysis/schemas.js';
import { ConfigurationError } from '../config.js';
import { processImage } from '../images/imageProcessing.js';
import {
  InvalidOutputError,
  type ModelOutput,
  type TokenUsage,
  type VisionModel,
} from '../model/visionModel.js';
import type { LabeledImage } from './labelsFile.js';

const PREVIEW_SIDE_PX = 800;

export interface ImageEvaluation {
  image: LabeledImage;
  previewJpeg: Buffer;
  hazards: Hazard[];
  /** Present when the run completed. */
  result?: ResultContent;
  /** Present when the run failed. */
  failure?: { code: FailureCode; message: string };
  callCount: number;
  /** One for each call whose usage the model server reported. */
  usages: TokenUsage[];
  /** The observations of the first output, before the wording check corrected them. */
  firstObservations: string[];
  durationMs: number;
}

/** Prepares the image as an upload would. */
export async function loadImage({ filePath }: LabeledImage): Promise<Evidence['images'][number]> {
  try {
    const { files, isBlurred } = await processImage(await readFile(filePath));
    return { id: filePath, jpeg: files.full, isBlurred };
  } catch (error) {
    throw new ConfigurationError(`Cannot use ${filePath} (${String(error)})`, { cause: error });
  }
}

/** Output that cannot be parsed has no observations; the valid-output rate accounts for it. */
function parseObservations(outputText: string): string[] {
  try {
    return parseOutput(outputText, observationOutputSchema).observations.map(({ text }) => text);
  } catch (error) {
    if (error instanceof InvalidOutputError) return [];
    throw error;
  }
}

export async function evaluateImage(
  model: VisionModel,
  image: LabeledImage,
  timeoutMs: number,
): Promise<ImageEvaluation> {
  const photo = await loadImage(image);
  const previewJpeg = await sharp(photo.jpeg)
    .resize(PREVIEW_SIDE_PX, PREVIEW_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
    .toBuffer();
  const evidence: Evidence = {
    evidenceType: image.evidenceType,
    mode: 'quick',
    images: [photo],
    fieldContext: {
      note: null,
      observationNotes: [],
      findings: [],
      earlierAnswers: [],
      mapUnits: [],
    },
    knownHazards: [],
  };

  let callCount = 0;
  let hazards: Hazard[] = [];
  const outputs: ModelOutput[] = [];
  const recordingModel: VisionModel = {
    ...model,
    async generateOutput(request, signal) {
      callCount += 1;
      const output = await model.generateOutput(request, signal);
      outputs.push(output);
      return output;
    },
  };

  const signal = AbortSignal.timeout(timeoutMs);
  const startTime = performance.now();
  const outcome = await analyzeEvidence(recordingModel, evidence, signal, {
    onHazards(reportedHazards) {
      hazards = reportedHazards;
    },
  }).then(
    (result) => ({ result }),
    (error: Error) => ({
      failure: { code: getFailureCode(error, signal), message: error.message },
    }),
  );
  return {
    image,
    previewJpeg,
    hazards,
    ...outcome,
    durationMs: performance.now() - startTime,
    callCount,
    usages: outputs.flatMap(({ usage }) => usage ?? []),
    firstObservations: parseObservations(outputs[0]?.text ?? ''),
  };
}
