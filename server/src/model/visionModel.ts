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
