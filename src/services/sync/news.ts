/** What a round with the server can bring that the student must be told. */
import { scoreOf, type PracticeSet } from '@stemlark/domain/sets';
import { raiseAlert, type StudyStore } from '../../store/studyStore';

export function tellOfRefusal(store: StudyStore): void {
  raiseAlert(store, {
    title: 'A change was not accepted',
    message:
      'The server refused some of your work. It is kept on this device, and Settings says why.',
  });
}

export function tellIfScoreChanged(
  store: StudyStore,
  was: PracticeSet | undefined,
  now: PracticeSet | undefined,
): void {
  if (was?.status !== 'completed' || !now || now.deleted) return;
  const [before, after] = [scoreOf(was), scoreOf(now)];
  if (before.correct === after.correct) return;
  raiseAlert(store, {
    title: 'A score has changed',
    message: `“${now.name}” is now ${after.correct} of ${after.total}, from ${before.correct}. Answers arrived from another device, or a question was corrected.`,
  });
}
