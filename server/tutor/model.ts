import { MODEL_TIMEOUT_MS, type TutorMessage } from '@stemlark/domain/tutor';
import OpenAI from 'openai';
import { z } from 'zod';
import type { Lesson } from './lesson';
import { systemPrompt } from './prompt';

const MAX_REPLY_TOKENS = 1200;
const MAX_REPLY_LENGTH = 8000;
const TEMPERATURE = 0.3;
const CUT_OFF = '*This reply was cut short. Send “continue” for the rest.*';

export type Turn = Pick<TutorMessage, 'role' | 'text'>;

export interface TutorModel {
  /** Answers the last turn in Markdown with TeX, or rejects. */
  reply(lesson: Lesson, turns: readonly Turn[]): Promise<string>;
}

interface ModelSettings {
  baseUrl: string;
  model: string;
  apiKey?: string;
  timeoutMs?: number;
}

const choiceSchema = z.object({
  message: z.object({ content: z.string() }),
  finish_reason: z.string().nullish(),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema], z.unknown()) });

function replyIn(completion: unknown): string {
  const [choice] = completionSchema.parse(completion).choices;
  // Some reasoning models put their scratch work ahead of the reply.
  const text = choice.message.content.replace(/^\s*<think>.*?(<\/think>|$)/s, '').trim();
  if (!text) throw new Error('The model sent an empty reply');
  const isWhole = choice.finish_reason !== 'length' && text.length <= MAX_REPLY_LENGTH;
  return isWhole ? text : `${text.slice(0, MAX_REPLY_LENGTH)}\n\n${CUT_OFF}`;
}

/** Any server that speaks the OpenAI chat protocol, such as llama.cpp, Ollama or vLLM. */
export function createTutorModel({
  baseUrl,
  model,
  apiKey,
  timeoutMs = MODEL_TIMEOUT_MS,
}: ModelSettings): TutorModel {
  const client = new OpenAI({
    baseURL: baseUrl,
    // The client insists on a key, and fills what is left out from OPENAI_* variables.
    apiKey: apiKey ?? 'none',
    defaultHeaders: apiKey ? {} : { Authorization: null },
    organization: null,
    project: null,
    timeout: timeoutMs,
    // A retry would wait out Retry-After with the student watching. They get a button instead.
    maxRetries: 0,
  });

  return {
    async reply(lesson, turns) {
      const messages: OpenAI.ChatCompletionMessageParam[] = [
        { role: 'system', content: systemPrompt(lesson) },
        ...turns.map(({ role, text }) => ({
          role: role === 'tutor' ? ('assistant' as const) : role,
          content: text,
        })),
      ];
      // The client's own timeout ends when the headers arrive. This one also covers the body.
      const signal = AbortSignal.timeout(timeoutMs);
      const body = { model, messages, max_tokens: MAX_REPLY_TOKENS, temperature: TEMPERATURE };
      return replyIn(await client.chat.completions.create(body, { signal }));
    },
  };
}
