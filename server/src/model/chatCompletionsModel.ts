import { setTimeout as sleep } from 'node:timers/promises';
import OpenAI, { APIError, RateLimitError } from 'openai';
import { z } from 'zod';
import { MAX_ANALYSIS_TIMEOUT_MS, parseEnvironment, type Environment } from '../config.js';
import { AnalysisError, InvalidOutputError } from '../analysis/analysisError.js';
import { BASE64_PLACEHOLDER, streamJson } from './streamedJson.js';
import type { ModelRequest, VisionModel } from './visionModel.js';

const MIN_RETRY_DELAY_MS = 1000;

interface VisionModelConfig {
  baseUrl: string;
  modelName: string;
  providerName: string;
  apiKey?: string;
}

const modelVariablesSchema = z.object({
  VISION_MODEL_URL: z.url({ protocol: /^https?$/ }),
  VISION_MODEL_NAME: z.string(),
  VISION_MODEL_PROVIDER_NAME: z.string(),
  VISION_MODEL_API_KEY: z.string().optional(),
});

const completionSchema = z.object({
  choices: z.array(
    z.object({
      finish_reason: z.string().nullish(),
      message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }).nullish(),
    }),
  ),
});

export function readVisionModelConfig(environment: Environment): VisionModelConfig {
  const variables = parseEnvironment(modelVariablesSchema, environment);
  return {
    baseUrl: variables.VISION_MODEL_URL,
    modelName: variables.VISION_MODEL_NAME,
    providerName: variables.VISION_MODEL_PROVIDER_NAME,
    apiKey: variables.VISION_MODEL_API_KEY,
  };
}

/** The task comes last, so that the requests of one run share a prefix that a server can cache. */
function buildMessages(request: ModelRequest): OpenAI.ChatCompletionMessageParam[] {
  const imageParts = request.images.flatMap((_image, index): OpenAI.ChatCompletionContentPart[] => [
    { type: 'text', text: `Photo ${index + 1}:` },
    { type: 'image_url', image_url: { url: `data:image/jpeg;base64,${BASE64_PLACEHOLDER}` } },
  ]);
  return [
    { role: 'system', content: request.systemPrompt },
    { role: 'user', content: [...imageParts, { type: 'text', text: request.taskPrompt }] },
  ];
}

function readOutputText(responseBody: unknown): string {
  const choice = completionSchema.safeParse(responseBody).data?.choices[0];
  if (!choice) throw new AnalysisError('model_unavailable', 'The response has no valid choice.');
  if (choice.finish_reason === 'content_filter' || choice.message?.refusal) {
    throw new AnalysisError('model_refused', `Refused with finish_reason ${choice.finish_reason}.`);
  }
  if (choice.finish_reason === 'length') {
    throw new InvalidOutputError('The output was truncated at the token limit. Write less.');
  }
  if (!choice.message) throw new AnalysisError('model_unavailable', 'The choice has no message.');
  return choice.message.content ?? '';
}

/** Waits as a 429 asks, and throws for any other error. */
async function waitBeforeRetry(error: unknown, signal: AbortSignal): Promise<void> {
  if (!(error instanceof RateLimitError) || error.code === 'insufficient_quota') {
    // The server's own message is left out, because it can quote the user's text.
    const cause =
      error instanceof APIError && error.status ? `status ${error.status}` : 'no response';
    throw new AnalysisError('model_unavailable', `The model request failed with ${cause}.`);
  }
  const requestedDelayMs = Number(error.headers.get('retry-after')) * 1000 || 0;
  // The upper bound prevents an overflow: a timer set beyond 2^31 ms fires after 1 ms.
  const delayMs = Math.min(Math.max(requestedDelayMs, MIN_RETRY_DELAY_MS), MAX_ANALYSIS_TIMEOUT_MS);
  await sleep(delayMs, undefined, { signal });
}

export function createChatCompletionsModel(config: VisionModelConfig): VisionModel {
  const client = new OpenAI({
    baseURL: config.baseUrl,
    // The client requires a key; a null Authorization header keeps the placeholder unsent.
    apiKey: config.apiKey ?? 'unused',
    defaultHeaders: config.apiKey ? {} : { Authorization: null },
    // The client's own retry delay ignores the abort signal.
    maxRetries: 0,
    // To be able to follow a redirect, fetch would keep a copy of each streamed body.
    fetchOptions: { redirect: 'error' },
  });

  async function requestCompletion(request: ModelRequest, signal: AbortSignal): Promise<unknown> {
    const body: OpenAI.ChatCompletionCreateParamsNonStreaming = {
      model: config.modelName,
      messages: buildMessages(request),
      response_format: {
        type: 'json_schema',
        json_schema: { name: request.outputName, strict: true, schema: request.outputJsonSchema },
      },
    };
    while (true) {
      const { chunks, byteLength } = streamJson(body, request.images);
      const headers = { 'Content-Type': 'application/json', 'Content-Length': String(byteLength) };
      try {
        return await client.post('/chat/completions', { body: chunks, headers, signal });
      } catch (error) {
        signal.throwIfAborted();
        await waitBeforeRetry(error, signal);
      }
    }
  }

  return {
    modelName: config.modelName,
    providerName: config.providerName,
    generateOutput: async (request, signal) =>
      readOutputText(await requestCompletion(request, signal)),
  };
}
