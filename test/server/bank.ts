import type { Question } from '@stemlark/domain/content';
import type { Db } from '../../server/db/connection';
import { questions, questionVersions } from '../../server/db/schema/bank';

/** Discrete questions q0, q1, … whose key is always the first choice. */
export function plainQuestions(count: number): Question[] {
  return Array.from({ length: count }, (_, index) => ({
    id: `q${index}`,
    section: 'BioBiochem',
    topic: '1A',
    passageId: null,
    stem: `Question ${index}`,
    choices: ['Alanine', 'Serine', 'Cysteine', 'Proline'],
    correctIndex: 0,
    explanation: {
      takeaway: null,
      reasoning: 'It is alanine.',
      choiceNotes: [null, null, null, null],
      skillNote: null,
      evidence: [],
    },
    figures: {},
    math: {},
    imageUrls: [],
    reasoningSkill: 1,
    baseSeconds: 97,
    version: 1,
    keyCorrectedIn: null,
  }));
}

/** Puts discrete questions straight into the tables, for tests that aren't about importing. */
export async function stockBank(db: Db, stock: readonly Question[]): Promise<void> {
  const rows = stock.map((question, position) => ({
    ...question,
    position,
    positionInPassage: 0,
    contentHash: '',
  }));
  await db.insert(questions).values(rows);
  await db
    .insert(questionVersions)
    .values(stock.map((question) => ({ ...question, questionId: question.id })));
}
