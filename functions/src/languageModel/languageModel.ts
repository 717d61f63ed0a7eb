import type * as z from 'zod';

export interface LanguageModelRequest<Output> {
  /** Names the task and its output schema, such as `search_query`. */
  taskName: string;
  /** Fixed text, which never contains user input. */
  instructions: string;
  /** Sent as JSON data, apart from the instructions. */
  input: unknown;
  outputSchema: z.ZodType<Output>;
  timeoutMs: number;
}

export interface LanguageModel {
  /** Rejects on a timeout, a failed request, or output that does not match `outputSchema`. */
  generateJson<Output>(request: LanguageModelRequest<Output>): Promise<Output>;
}
