export interface CompletionRequest {
  instructions: string;
  /** Holds the user's text, so it is sent as JSON and never joined to `instructions`. */
  data: object;
  responseSchema: object;
}

export interface LanguageModel {
  /** Returns the parsed JSON of the model's reply, for the caller to validate. */
  complete(request: CompletionRequest): Promise<unknown>;
}

export interface AssistantServices {
  /** Without it, only the built-in engine answers. */
  languageModel?: LanguageModel;
}
