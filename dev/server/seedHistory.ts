/** Six weeks of made-up study for one test login, and a simulated cohort to compare it with. */
import { randomUUID } from 'node:crypto';
import { SECTIONS } from '@stemlark/domain/blueprint';
import { nameFor } from '@stemlark/domain/builder/contents';
import { drawSet } from '@stemlark/domain/builder/draw';
import { NO_FILTERS } from '@stemlark/domain/builder/plan';
import { poolOf, shuffleBank } from '@stemlark/domain/builder/pool';
import type { Edit } from '@stemlark/domain/changes';
import type { CatalogEntry } from '@stemlark/domain/content';
import { buildHistory } from '@stemlark/domain/history';
import { applyEdit, openSet } from '@stemlark/domain/merge';
import { MAX_SET_SIZE, type PracticeSet } from '@stemlark/domain/sets';
import { timeLimitSec } from '@stemlark/domain/timing';
import { subDays, subHours } from 'date-fns';
import { createAccounts } from '../../server/auth/users';
import { loadCatalog, loadQuestions } from '../../server/bank/queries';
import type { Db } from '../../server/db/connection';
import { commitSets } from '../../server/sync/commit';
import { writeAsStudent } from '../../server/sync/locks';
import { logistic, normal } from '../../test/statistics';
import { seededRandom } from '../../test/syntheticBank';

const COHORT_SIZE = 36;
const COMPLETED_SETS = 14;
const SET_SIZE = 12;

interface Sitting {
  name: string;
  entries: readonly CatalogEntry[];
  ability: number;
  startsAt: Date;
  /** Where the student stops. Left out, they finish the set. */
  answers?: number;
}

export async function seedHistory(db: Db, userId: string): Promise<void> {
  const random = seededRandom(20_270);
  const { entries } = await loadCatalog(db);
  const questions = await loadQuestions(
    db,
    entries.map(({ id }) => id),
  );
  const items = new Map(
    questions.map(({ id, correctIndex }) => [
      id,
      { correctIndex, easiness: 0.5 + 0.8 * normal(random) },
    ]),
  );

  function sit({ name, entries: asked, ability, startsAt, answers }: Sitting): PracticeSet {
    const [setId, createdAt] = [randomUUID(), startsAt.getTime()];
    let elapsedSec = 0;
    const edits = asked.slice(0, answers).flatMap(({ id: questionId, version }): Edit[] => {
      const { correctIndex = 0, easiness = 0 } = items.get(questionId) ?? {};
      const isCorrect = random() < logistic(easiness + ability);
      // Squaring makes one wrong choice the favorite, as a good distractor is.
      const chosenIndex = isCorrect
        ? correctIndex
        : (correctIndex + 1 + Math.floor(3 * random() ** 2)) % 4;
      const timeSpentSec = Math.round(40 + random() * (isCorrect ? 65 : 100));
      elapsedSec += timeSpentSec;
      const on = { setId, questionId, updatedAt: createdAt + elapsedSec * 1000 };
      return [
        { entity: 'answer', ...on, chosenIndex, isCorrect, questionVersion: version },
        { entity: 'time', ...on, timeSpentSec, elapsedSec },
        { entity: 'flag', ...on, flagged: random() < 0.08 },
      ];
    });
    const last = { setId, updatedAt: createdAt + elapsedSec * 1000 + 1 };
    edits.push(
      answers === undefined
        ? { entity: 'end', ...last }
        : { entity: 'position', ...last, currentIndex: answers },
    );

    const questionIds = asked.map(({ id }) => id);
    const set = openSet({
      id: setId,
      name,
      questionIds,
      mode: 'exam',
      timing: 'x1',
      timeLimitSec: timeLimitSec(asked, 'x1'),
      createdOn: 'desktop',
      createdAt,
    });
    return edits.reduce((sofar, edit) => applyEdit(sofar, edit), set);
  }

  function store(studentId: string, sets: readonly PracticeSet[]): Promise<void> {
    return writeAsStudent(db, studentId, (tx, revision) =>
      commitSets(
        tx,
        studentId,
        revision,
        sets.map((now) => ({ now })),
      ),
    );
  }

  const now = new Date();
  const cohort = Array.from({ length: COHORT_SIZE }, (_, index) => ({
    email: `simulated-${index + 1}@stemlark.test`,
    displayName: 'Simulated peer',
  }));
  for (const peer of await createAccounts(db, cohort, now)) {
    const [ability, sets] = [0.8 * normal(random), [] as PracticeSet[]];
    for (let from = 0; from < entries.length; from += MAX_SET_SIZE) {
      sets.push(
        sit({
          name: 'Simulated',
          entries: entries.slice(from, from + MAX_SET_SIZE),
          ability,
          startsAt: subDays(now, 50),
        }),
      );
    }
    await store(peer.id, sets);
  }

  const sets: PracticeSet[] = [];
  for (let index = 0; index <= COMPLETED_SETS; index += 1) {
    const sections = SECTIONS.filter((_, place) => index % 5 === 3 || place === index % 4);
    const pool = poolOf(shuffleBank(entries, random), buildHistory(sets), sets);
    const drawn = drawSet(pool, { ...NO_FILTERS, sections, count: SET_SIZE, shape: 'free' });
    if (drawn.length === 0) continue;
    sets.push(
      sit({
        name: nameFor(
          drawn,
          sets.map((set) => set.name),
        ),
        entries: drawn,
        ability: -0.5 + index / 10,
        startsAt: subHours(now, 2 + 68 * (COMPLETED_SETS - index)),
        answers: index === COMPLETED_SETS ? Math.floor(drawn.length / 2) : undefined,
      }),
    );
  }
  await store(userId, sets);
}
