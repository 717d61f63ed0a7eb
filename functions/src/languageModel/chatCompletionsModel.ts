import * as z from 'zod';

import type { LanguageModel, LanguageModelRequest } from './languageModel';

interface ChatCompletionsConfiguration {
  /** The address without the `/chat/completions` path, such as `https://llm.example.com/v1`. */
  baseUrl: string;
  modelName: string;
  /** `null` for an endpoint that needs no key. */
  apiKey: string | null;
}

const completionSchema = z.object({
  choices: z.tuple([z.object({ message: z.object({ content: z.string() }) })], z.unknown()),
});

function buildRequestBody(modelName: string, request: LanguageModelRequest<unknown>): string {
  return JSON.stringify({
    model: modelName,
    messages: [
      { role: 'system', content: request.instructions },
      { role: 'user', content: JSON.stringify(request.input) },
    ],
    response_format: {
      type: 'json_schema',
      json_schema: {
        name: request.taskName,
        strict: true,
        schema: z.toJSONSchema(request.outputSchema),
      },
    },
  });
}

/** The error omits `text`, which the parser's own error would quote and a log would then keep. */
function parseJson<T>(text: string, schema: z.ZodType<T>, partName: string): T {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    throw new Error(`The model's ${partName} is not JSON of the expected schema`);
  }
}

/** Returns a model that speaks the chat-completions protocol with JSON-schema output. */
export function createChatCompletionsModel({
  baseUrl,
  modelName,
  apiKey,
}: ChatCompletionsConfiguration): LanguageModel {
  return {
    async generateJson(request) {
      const response = await fetch(`${baseUrl}/chat/completions`, {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          ...(apiKey !== null && { Authorization: `Bearer ${apiKey}` }),
        },
        body: buildRequestBody(modelName, request),
        // The signal also covers reading the body.
        signal: AbortSignal.timeout(request.timeoutMs),
      });
      const body = await response.text();
      if (!response.ok) {
        throw new Error(`The model endpoint responded with HTTP status ${response.status}`);
      }
      const { choices } = parseJson(body, completionSchema, 'response body');
      return parseJson(choices[0].message.content, request.outputSchema, 'message content');
    },
  };
}
