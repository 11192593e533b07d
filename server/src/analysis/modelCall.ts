import { z } from 'zod';
import { InvalidOutputError, type ModelRequest, type VisionModel } from '../model/visionModel.js';
import type { Evidence } from './evidence.js';
import { buildSystemPrompt } from './prompts/systemPrompt.js';

const MAX_CORRECTION_LENGTH = 2000;

const THINK_BLOCK_PATTERN = /^\s*<think>.*?<\/think>/s;
const MARKDOWN_FENCE_PATTERN = /^```(?:json)?(.*)```$/is;

/** What all the calls of one run, reassessment or follow-up share. */
export interface ModelContext {
  model: VisionModel;
  evidence: Evidence;
  signal: AbortSignal;
  /** Receives each output that is JSON, before it is validated. */
  onOutput?: (json: unknown) => Promise<void>;
}

interface ModelCall<Output, Result> {
  outputName: ModelRequest['outputName'];
  outputSchema: z.ZodType<Output>;
  taskPrompt: string;
  /** Checks what the schema cannot, and throws InvalidOutputError to reject the output. */
  acceptOutput: (output: Output, isRetry: boolean) => Result;
}

/** Omits `$schema`, which some model servers reject. */
function buildPortableJsonSchema(schema: z.ZodType): Record<string, unknown> {
  const jsonSchema = z.toJSONSchema(schema);
  delete jsonSchema.$schema;
  return jsonSchema;
}

function parseJson(text: string): unknown {
  const json = text.replace(THINK_BLOCK_PATTERN, '').trim().replace(MARKDOWN_FENCE_PATTERN, '$1');
  try {
    return JSON.parse(json);
  } catch {
    throw new InvalidOutputError('The output was not valid JSON. Send one JSON object only.');
  }
}

function validateOutput<Output>(json: unknown, schema: z.ZodType<Output>): Output {
  const parsed = schema.safeParse(json);
  if (parsed.success) return parsed.data;
  throw new InvalidOutputError(z.prettifyError(parsed.error).slice(0, MAX_CORRECTION_LENGTH));
}

export function parseOutput<Output>(text: string, schema: z.ZodType<Output>): Output {
  return validateOutput(parseJson(text), schema);
}

/** Calls the model, and retries once, naming the error, when the output is invalid. */
export async function callModel<Output, Result>(
  { model, evidence, signal, onOutput }: ModelContext,
  { outputName, outputSchema, taskPrompt, acceptOutput }: ModelCall<Output, Result>,
): Promise<Result> {
  const request = {
    systemPrompt: buildSystemPrompt(evidence),
    images: evidence.images.map(({ jpeg }) => jpeg),
    outputName,
    outputJsonSchema: buildPortableJsonSchema(outputSchema),
  };

  async function attemptCall(prompt: string, isRetry: boolean): Promise<Result> {
    const { text } = await model.generateOutput({ ...request, taskPrompt: prompt }, signal);
    const json = parseJson(text);
    await onOutput?.(json);
    return acceptOutput(validateOutput(json, outputSchema), isRetry);
  }

  try {
    return await attemptCall(taskPrompt, false);
  } catch (error) {
    if (!(error instanceof InvalidOutputError)) throw error;
    const correction = `Your previous output was rejected. Correct this:\n${error.message}`;
    return attemptCall(`${taskPrompt}\n\n${correction}`, true);
  }
}
