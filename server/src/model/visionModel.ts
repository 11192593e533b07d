export interface ModelRequest {
  systemPrompt: string;
  /** JPEG files, in photo order. */
  images: Buffer[];
  taskPrompt: string;
  outputName: 'evidence_observations' | 'evidence_interpretation' | 'follow_up_answer';
  outputJsonSchema: Record<string, unknown>;
}

export interface VisionModel {
  modelName: string;
  /** The name that users see when they give consent. */
  providerName: string;
  /** Resolves to unvalidated text. Rejects with an AnalysisError unless `signal` aborted it. */
  generateOutput(request: ModelRequest, signal: AbortSignal): Promise<string>;
}
