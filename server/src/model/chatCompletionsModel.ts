import OpenAI, { type APIError } from 'openai';
import { z } from 'zod';
import { parseEnvironment, type Environment } from '../config.js';
import { convertErrorBody, convertRequestError } from './requestErrors.js';
import {
  InvalidOutputError,
  ModelError,
  type ModelOutput,
  type ModelRequest,
  type VisionModel,
} from './visionModel.js';

/** A result is about 5 kB; the rest is room for a model that returns its reasoning. */
const MAX_RESPONSE_BYTES = 1_000_000;

interface VisionModelConfig {
  baseUrl: string;
  modelName: string;
  providerName: string;
  apiKey?: string;
  extraFields?: Record<string, unknown>;
}

const jsonTextSchema = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue('expected a JSON object');
    return z.NEVER;
  }
});

const extraFieldsSchema = z
  .record(z.string(), z.unknown())
  .refine(
    (fields) => !['model', 'messages', 'response_format', 'stream'].some((name) => name in fields),
    'must not set model, messages, response_format or stream',
  );

const modelVariablesSchema = z.object({
  VISION_MODEL_URL: z.url({ protocol: /^https?$/ }),
  VISION_MODEL_NAME: z.string(),
  VISION_MODEL_PROVIDER_NAME: z.string(),
  VISION_MODEL_API_KEY: z.string().optional(),
  VISION_MODEL_EXTRA_FIELDS: jsonTextSchema.pipe(extraFieldsSchema).optional(),
});

/** The SDK does not validate responses, and compatible servers omit fields that its types require. */
const completionSchema = z.object({
  error: z.unknown().optional(),
  choices: z
    .array(
      z.object({
        error: z.unknown().optional(),
        finish_reason: z.string().nullish(),
        message: z
          .object({ content: z.string().nullish(), refusal: z.string().nullish() })
          .nullish(),
      }),
    )
    .catch([]),
  usage: z
    .object({ prompt_tokens: z.number(), completion_tokens: z.number() })
    .nullable()
    .catch(null),
});

export function readVisionModelConfig(environment: Environment): VisionModelConfig {
  const variables = parseEnvironment(modelVariablesSchema, environment);
  return {
    baseUrl: variables.VISION_MODEL_URL,
    modelName: variables.VISION_MODEL_NAME,
    providerName: variables.VISION_MODEL_PROVIDER_NAME,
    apiKey: variables.VISION_MODEL_API_KEY,
    extraFields: variables.VISION_MODEL_EXTRA_FIELDS,
  };
}

/** The task comes last, so that the requests of one run share a prefix that a server can cache. */
function buildMessages(request: ModelRequest): OpenAI.ChatCompletionMessageParam[] {
  const imageParts = request.images.flatMap((image, index): OpenAI.ChatCompletionContentPart[] => [
    { type: 'text', text: `Photo ${index + 1}:` },
    { type: 'image_url', image_url: { url: `data:image/jpeg;base64,${image.toString('base64')}` } },
  ]);
  return [
    { role: 'system', content: request.systemPrompt },
    { role: 'user', content: [...imageParts, { type: 'text', text: request.taskPrompt }] },
  ];
}

function readOutput(responseBody: unknown): ModelOutput {
  const completion = completionSchema.safeParse(responseBody).data;
  if (completion?.error) throw convertErrorBody(200, completion);
  const choice = completion?.choices[0];
  if (!choice) throw new ModelError('model_unavailable', 'The response has no valid choice.');
  // Gemini appends a category, as in "content_filter: PROHIBITED_CONTENT".
  if (choice.finish_reason?.startsWith('content_filter') || choice.message?.refusal) {
    throw new ModelError('model_refused', 'The choice has a refusal or a content filter.');
  }
  if (choice.finish_reason === 'error' || choice.error) throw convertErrorBody(200, choice);
  if (choice.finish_reason === 'length') {
    throw new InvalidOutputError('The output was truncated at the token limit. Write less.');
  }
  if (!choice.message) throw new ModelError('model_unavailable', 'The choice has no message.');

  const { usage } = completion;
  return {
    text: choice.message.content ?? '',
    usage: usage && { inputTokens: usage.prompt_tokens, outputTokens: usage.completion_tokens },
  };
}

/** Reads the body here, so that the SDK also reports a reset inside it as a connection error. */
const fetchBoundedResponse: typeof fetch = async (url, options) => {
  const response = await fetch(url, options);
  if (!response.body) return response;

  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of response.body as AsyncIterable<Uint8Array>) {
    byteCount += chunk.length;
    if (byteCount > MAX_RESPONSE_BYTES) {
      throw new InvalidOutputError(
        `The response exceeded ${MAX_RESPONSE_BYTES} bytes. Write less.`,
      );
    }
    chunks.push(chunk);
  }
  return new Response(Buffer.concat(chunks), response);
};

class CompatibleClient extends OpenAI {
  /** Keeps the whole body in `APIError.error`, where the SDK would keep only its `error` field. */
  protected override makeStatusError(
    status: number,
    body: object,
    message: string | undefined,
    headers: Headers,
  ): APIError {
    return super.makeStatusError(status, { error: body }, message, headers);
  }
}

/** Each generateOutput call sends one request; addRetries repeats it. */
export function createChatCompletionsModel(config: VisionModelConfig): VisionModel {
  const client = new CompatibleClient({
    baseURL: config.baseUrl,
    // The client requires a key; a null Authorization header keeps the placeholder unsent.
    apiKey: config.apiKey ?? 'unused',
    defaultHeaders: config.apiKey ? {} : { Authorization: null },
    // The client's own retry delay ignores the abort signal.
    maxRetries: 0,
    fetch: fetchBoundedResponse,
    // Photos go only to the configured address.
    fetchOptions: { redirect: 'manual' },
  });

  async function generateOutput(request: ModelRequest, signal: AbortSignal): Promise<ModelOutput> {
    const body: OpenAI.ChatCompletionCreateParamsNonStreaming = {
      ...config.extraFields,
      model: config.modelName,
      messages: buildMessages(request),
      response_format: {
        type: 'json_schema',
        json_schema: { name: request.outputName, strict: true, schema: request.outputJsonSchema },
      },
    };
    return client.chat.completions.create(body, { signal }).then(readOutput, (error: Error) => {
      signal.throwIfAborted();
      throw convertRequestError(error);
    });
  }

  return { modelName: config.modelName, providerName: config.providerName, generateOutput };
}
