export interface ModelRequest {
  systemPrompt: string;
  /** JPEG files, in photo order. */
  images: Buffer[];
  taskPrompt: string;
  outputName: 'evidence_observations' | 'evidence_interpretation' | 'follow_up_answer';
  outputJsonSchema: Record<string, unknown>;
}

export interface TokenUsage {
  inputTokens: number;
  outputTokens: number;
}

export interface ModelOutput {
  /** Not yet validated. */
  text: string;
  /** Null when the model server reports none. */
  usage: TokenUsage | null;
}

export interface VisionModel {
  modelName: string;
  /** The name that users see when they give consent. */
  providerName: string;
  /** Rejects with a ModelError unless `signal` aborted it. */
  generateOutput(request: ModelRequest, signal: AbortSignal): Promise<ModelOutput>;
}

/** A failed model request. The message is logged, so it never holds text of the user's. */
export class ModelError extends Error {
  constructor(
    readonly code: 'model_unavailable' | 'model_refused' | 'invalid_output',
    message: string,
  ) {
    super(message);
  }
}

/** The message is sent to the model with the retry. */
export class InvalidOutputError extends ModelError {
  constructor(message: string) {
    super('invalid_output', message);
  }
}

/** A failure after which the same request can succeed. `status` is absent without a response. */
export class TransientModelError extends ModelError {
  constructor(
    message: string,
    readonly status?: number,
    readonly retryAfterMs = 0,
  ) {
    super('model_unavailable', message);
  }
}
