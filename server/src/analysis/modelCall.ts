import { z } from 'zod';
import { InvalidOutputError } from '../model/modelError.js';
import type { ModelRequest, VisionModel } from '../model/visionModel.js';

/** What all the calls of one run or follow-up share. */
export interface ModelContext {
  model: VisionModel;
  systemPrompt: string;
  images: Buffer[];
  signal: AbortSignal;
}

interface ModelCall<Output, Result> {
  outputName: ModelRequest['outputName'];
  outputSchema: z.ZodType<Output>;
  taskPrompt: string;
  /** Checks what the schema cannot, and throws InvalidOutputError to reject the output. */
  acceptOutput: (output: Output, isRetry: boolean) => Result | Promise<Result>;
}

/** Omits `$schema`, which some model servers reject. */
function buildPortableJsonSchema(schema: z.ZodType): Record<string, unknown> {
  const jsonSchema = z.toJSONSchema(schema);
  delete jsonSchema.$schema;
  return jsonSchema;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new InvalidOutputError('The output was not valid JSON. Send one JSON object only.');
  }
}

export function parseOutput<Output>(text: string, schema: z.ZodType<Output>): Output {
  const parsed = schema.safeParse(parseJson(text));
  if (!parsed.success) throw new InvalidOutputError(z.prettifyError(parsed.error));
  return parsed.data;
}

/** Calls the model, and retries once, naming the error, when the output is invalid. */
export async function callModel<Output, Result>(
  { model, systemPrompt, images, signal }: ModelContext,
  { outputName, outputSchema, taskPrompt, acceptOutput }: ModelCall<Output, Result>,
): Promise<Result> {
  const outputJsonSchema = buildPortableJsonSchema(outputSchema);

  async function attemptCall(prompt: string, isRetry: boolean): Promise<Result> {
    const request = { systemPrompt, images, taskPrompt: prompt, outputName, outputJsonSchema };
    const { text } = await model.generateOutput(request, signal);
    return acceptOutput(parseOutput(text, outputSchema), isRetry);
  }

  try {
    return await attemptCall(taskPrompt, false);
  } catch (error) {
    if (!(error instanceof InvalidOutputError)) throw error;
    const correction = `Your previous output was rejected. Correct this:\n${error.message}`;
    return attemptCall(`${taskPrompt}\n\n${correction}`, true);
  }
}
