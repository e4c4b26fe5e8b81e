/** Everything a student can do to their data, as it is queued on a device and sent to the server. */
import { z } from 'zod';
import {
  HIGHLIGHT_COLORS,
  MAX_SET_NAME_LENGTH,
  MAX_SET_SIZE,
  MODES,
  SURFACES,
  TIMINGS,
} from './sets';
import { MAX_BATCH_SIZE, MAX_REPORT_LENGTH } from './sync';

/** PostgreSQL can store neither a NUL nor half of a surrogate pair. */
const text = (max: number): z.ZodString =>
  z
    .string()
    .max(max)
    .overwrite((value) => value.replace(/[\0\p{Surrogate}]/gu, '\uFFFD'));

const clientId = z.string().regex(/^[\w-]{1,64}$/);
const contentId = text(200).min(1);
const stamp = z.int().min(1).max(Date.UTC(3000, 0));
const count = z
  .int()
  .min(0)
  .max(2 ** 31 - 1);
const choice = z.int().min(0).max(3);
const name = text(MAX_SET_NAME_LENGTH).trim().min(1);

const ofSet = { setId: clientId };
const ofQuestion = { ...ofSet, questionId: contentId };

export const newSetSchema = z.object({
  id: clientId,
  name,
  questionIds: z
    .array(contentId)
    .min(1)
    .max(MAX_SET_SIZE)
    .refine((ids) => new Set(ids).size === ids.length, 'A question can be in a set only once.'),
  mode: z.enum(MODES),
  timing: z.enum(TIMINGS),
  timeLimitSec: count.nullable(),
  createdOn: z.enum(SURFACES),
  createdAt: stamp,
});
export type NewSet = z.infer<typeof newSetSchema>;

/** What `PUT /responses` carries: any change but the making and deleting of a set. */
export const editSchema = z.discriminatedUnion('entity', [
  z.object({
    entity: z.literal('answer'),
    ...ofQuestion,
    chosenIndex: choice.nullable(),
    isCorrect: z.boolean().nullable().default(null),
    questionVersion: count,
    updatedAt: stamp,
  }),
  z.object({ entity: z.literal('reveal'), ...ofQuestion, updatedAt: stamp }),
  z.object({ entity: z.literal('flag'), ...ofQuestion, flagged: z.boolean(), updatedAt: stamp }),
  z.object({
    entity: z.literal('strikes'),
    ...ofQuestion,
    struck: z.array(choice).max(4),
    /** Absent when they are sent again from a stored set, which doesn't record it. */
    questionVersion: count.optional(),
    updatedAt: stamp,
  }),
  z.object({
    entity: z.literal('time'),
    ...ofQuestion,
    timeSpentSec: count,
    elapsedSec: count,
    updatedAt: stamp,
  }),
  z.object({ entity: z.literal('position'), ...ofSet, currentIndex: count, updatedAt: stamp }),
  z.object({ entity: z.literal('mode'), ...ofSet, mode: z.enum(MODES), updatedAt: stamp }),
  z.object({ entity: z.literal('name'), ...ofSet, name, updatedAt: stamp }),
  z.object({ entity: z.literal('end'), ...ofSet, updatedAt: stamp }),
  z.object({
    entity: z.literal('highlight'),
    ...ofSet,
    highlight: z
      .object({
        id: clientId,
        targetId: contentId,
        start: count,
        end: count,
        color: z.enum(HIGHLIGHT_COLORS),
        quote: text(5000),
        before: text(64),
        after: text(64),
      })
      .refine(({ start, end }) => start < end, 'A highlight must end after it starts.'),
    updatedAt: stamp,
  }),
  z.object({ entity: z.literal('erase'), ...ofSet, highlightId: clientId, updatedAt: stamp }),
  z.object({
    entity: z.literal('report'),
    ...ofQuestion,
    text: text(MAX_REPORT_LENGTH).trim().min(1),
    updatedAt: stamp,
  }),
]);
export type Edit = z.infer<typeof editSchema>;

export type Change =
  | Edit
  | ({ entity: 'create'; setId: string; updatedAt: number } & Omit<NewSet, 'id' | 'createdAt'>)
  | { entity: 'delete'; setId: string; updatedAt: number };

/** A change before the device has stamped it. */
export type Draft<C = Change> = C extends Change ? Omit<C, 'updatedAt'> : never;

/** Each change is checked against `editSchema` on its own, so that one bad one holds up no other. */
export const batchSchema = z.object({
  writerId: clientId,
  changes: z
    .array(z.looseObject({ clientSeq: count.min(1) }))
    .min(1)
    .max(MAX_BATCH_SIZE),
});

export interface Batch {
  writerId: string;
  changes: (Edit & { clientSeq: number })[];
}
