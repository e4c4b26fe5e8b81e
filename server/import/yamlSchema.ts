/** The shape of the bank's own files; content/README.md describes it. */
import { z } from 'zod';

const text = z.string().trim();
const optional = text.nullish().transform((value) => value || undefined);
const records = z
  .array(z.unknown())
  .nullish()
  .transform((list) => list ?? []);

export const fileSchema = z.strictObject({
  format: z.literal('1', 'Start the file with "format: 1"'),
  section: optional,
  figures: z.record(z.string().regex(/^[\w.-]+$/), z.unknown()).nullish(),
  passages: records,
  questions: records,
});

export const figureSchema = z.strictObject({
  caption: optional,
  alt: text.min(1),
  vegaLite: z.record(z.string(), z.unknown()).optional(),
  smiles: z
    .union([text.min(1), z.array(z.strictObject({ smiles: text.min(1), label: optional })).min(1)])
    .optional(),
  dot: optional,
  svg: optional,
  file: optional,
});

export const passageSchema = z.strictObject({
  id: text,
  body: text.min(1),
  questions: z.array(z.unknown()).min(1),
});

export const questionSchema = z.strictObject({
  id: text,
  topic: optional,
  skill: optional,
  seconds: optional,
  stem: text.min(1),
  choices: z.strictObject({ A: text.min(1), B: text.min(1), C: text.min(1), D: text.min(1) }),
  answer: text.toUpperCase().pipe(z.enum(['A', 'B', 'C', 'D'])),
  explanation: z.preprocess(
    (value) => (typeof value === 'string' ? { reasoning: value } : (value ?? {})),
    z.strictObject({
      takeaway: optional,
      reasoning: optional,
      wrong: z.strictObject({ A: optional, B: optional, C: optional, D: optional }).nullish(),
      skill: optional,
      evidence: z.array(text).nullish(),
    }),
  ),
});
