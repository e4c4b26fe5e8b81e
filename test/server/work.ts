/** A student's work, sent to the API the way a device sends it. */
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import type { Draft, Edit, NewSet } from '@stemlark/domain/changes';
import type { PracticeSet } from '@stemlark/domain/sets';
import type { PullReply, PushReply } from '@stemlark/domain/sync';
import type { Reply, Student } from './students';

type Caller = Pick<Student, 'call'>;
type Unsent = Draft<Edit> & { updatedAt?: number; clientSeq?: number };

let lastStamp = 0;

/** The time now, and never the same twice. */
export function nextStamp(): number {
  lastStamp = Math.max(Date.now(), lastStamp + 1);
  return lastStamp;
}

export function newSet(questionIds: string[], fields: Partial<NewSet> = {}): NewSet {
  return {
    id: randomUUID(),
    name: 'Practice set',
    questionIds,
    mode: 'exam',
    timing: 'unlimited',
    timeLimitSec: null,
    createdOn: 'mobile',
    createdAt: nextStamp(),
    ...fields,
  };
}

export async function postSet(
  student: Caller,
  questionIds: string[],
  fields?: Partial<NewSet>,
): Promise<NewSet> {
  const set = newSet(questionIds, fields);
  const { status, body } = await student.call('POST', '/sets', set);
  assert.equal(status, 201, JSON.stringify(body));
  return set;
}

export function answer(setId: string, questionId: string, chosenIndex: number | null): Unsent {
  return { entity: 'answer', setId, questionId, chosenIndex, isCorrect: null, questionVersion: 1 };
}

/** Stamps and numbers whichever edits aren't yet, and sends them as one batch from a new writer. */
export function push(
  student: Caller,
  edits: Unsent[],
  writerId: string = randomUUID(),
): Promise<Reply<PushReply>> {
  const changes = edits.map((edit, index) => ({
    clientSeq: index + 1,
    updatedAt: nextStamp(),
    ...edit,
  }));
  return student.call('PUT', '/responses', { writerId, changes });
}

/** Makes, answers and ends a set. `picks` maps each question's id to a choice, or null to omit it. */
export async function completeSet(
  student: Caller,
  picks: Record<string, number | null>,
  fields?: Partial<NewSet>,
): Promise<NewSet> {
  const set = await postSet(student, Object.keys(picks), fields);
  const answers = Object.entries(picks).map(([questionId, pick]) =>
    answer(set.id, questionId, pick),
  );
  const { status } = await push(student, [...answers, { entity: 'end', setId: set.id }]);
  assert.equal(status, 200);
  return set;
}

export async function pullSet(student: Caller, id: string): Promise<PracticeSet | undefined> {
  const { body } = await student.call<PullReply>('GET', '/sets');
  return body.sets.find((set) => set.id === id);
}
