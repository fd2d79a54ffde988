/** The operator's own OpenAI-compatible model server. */
export interface ModelSettings {
  baseUrl: string;
  modelId: string;
  apiKey: string;
  timeoutMs: number;
}

/** Where `coachAsk` finds its model server. */
export interface ModelConfig {
  /** The names of the secrets that `getSettings` reads. */
  secretNames: string[];
  /** Returns null when no model server is configured. Called on each request. */
  getSettings(): ModelSettings | null;
}
