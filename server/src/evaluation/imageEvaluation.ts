import { readFile } from 'node:fs/promises';
import { InvalidOutputError } from '../model/modelError.js';
import { getFailureCode } from '../analysis/analysisError.js';
import { parseOutput } from '../analysis/modelCall.js';
import { observationOutputSchema } from '../analysis/outputSchemas.js';
import type { Evidence } from '../analysis/evidence.js';
import { analyzeEvidence } from '../analysis/pipeline.js';
import type { Candidate, FailureCode } from '../analysis/schemas.js';
import type { VisionModel } from '../model/visionModel.js';
import { ConfigurationError } from '../config.js';
import { processImage } from '../images/imageProcessing.js';
import type { LabeledImage } from './labelsFile.js';

export interface ImageEvaluation {
  image: LabeledImage;
  /** Present when the run completed. */
  primary?: Candidate;
  /** Present when the run failed. */
  failure?: { code: FailureCode; message: string };
  callCount: number;
  /** The observations of the first output, before the wording check corrected them. */
  firstObservations: string[];
  durationMs: number;
}

/** Prepares the image as an upload would, as a Quick Scan without a note. */
export async function loadEvidence({ filePath, evidenceType }: LabeledImage): Promise<Evidence> {
  try {
    const { files, isBlurred } = await processImage(await readFile(filePath));
    return {
      evidenceType,
      mode: 'quick',
      images: [{ id: filePath, jpeg: files.full, isBlurred }],
      fieldContext: {
        note: null,
        observationNotes: [],
        findings: [],
        earlierAnswers: [],
        mapUnits: [],
      },
      knownHazards: [],
    };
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
  const evidence = await loadEvidence(image);
  let callCount = 0;
  let firstObservations: string[] = [];
  const recordingModel: VisionModel = {
    ...model,
    async generateOutput(request, signal) {
      callCount += 1;
      const output = await model.generateOutput(request, signal);
      if (callCount === 1) firstObservations = parseObservations(output.text);
      return output;
    },
  };

  const signal = AbortSignal.timeout(timeoutMs);
  const startTime = performance.now();
  const outcome = await analyzeEvidence(recordingModel, evidence, signal).then(
    ({ primary }) => ({ primary }),
    (error: Error) => ({
      failure: { code: getFailureCode(error, signal), message: error.message },
    }),
  );
  return {
    image,
    ...outcome,
    callCount,
    firstObservations,
    durationMs: performance.now() - startTime,
  };
}
