import { SECTION_FACTS, type Section } from '@stemlark/domain/blueprint';
import { answeredCount, scoreOf, type PracticeSet, type SetStatus } from '@stemlark/domain/sets';
import { formatClock, MODE_NAMES, timingName } from '@stemlark/domain/timing';
import type { Tone } from '../../constants/theme';
import { counted, formatDay } from '../ui/wording';

export const STATUS_BADGES: Record<SetStatus, { label: string; tone: Tone }> = {
  not_started: { label: 'Not started', tone: 'neutral' },
  in_progress: { label: 'In progress', tone: 'brand' },
  completed: { label: 'Completed', tone: 'good' },
};

/** "Bio/Biochem · 10 questions · Exam 1.5x · 24:15" */
export function describeSet(set: PracticeSet, sections: readonly Section[]): string {
  const subject =
    sections.length > 1
      ? [`${sections.length} sections`]
      : sections.map((section) => SECTION_FACTS[section].name);
  // The no-break space keeps a wrapped line from starting with a dot.
  return [...subject, ...factsOf(set)].join('\u00a0· ');
}

function factsOf(set: PracticeSet): string[] {
  const { total, correct } = scoreOf(set);
  if (set.completedAt !== null)
    return [`${correct} of ${total} correct`, formatDay(set.completedAt)];

  const size =
    set.status === 'in_progress'
      ? `${answeredCount(set)} of ${total} answered`
      : counted(total, 'question');
  if (set.timeLimitSec === null) return [size, MODE_NAMES[set.mode], 'Untimed'];
  return [
    size,
    `${MODE_NAMES[set.mode]}\u00a0${timingName(set.timing)}`,
    set.status === 'in_progress'
      ? describeTime(set).replace(' ', '\u00a0')
      : formatClock(set.timeLimitSec),
  ];
}

export function describeTime({ timeLimitSec, elapsedSec }: PracticeSet): string {
  if (timeLimitSec === null) return `${formatClock(elapsedSec)} so far`;
  return `${formatClock(Math.abs(timeLimitSec - elapsedSec))} ${elapsedSec > timeLimitSec ? 'over' : 'left'}`;
}

export function describeDeletion(set: PracticeSet): string {
  const history =
    set.status === 'completed'
      ? 'Your answers stay in your history, so its questions remain used.'
      : 'It isn’t finished, so its answers and flags go with it. Questions you answered only here become unused again.';
  return `“${set.name}” will be deleted from all your devices. ${history}`;
}
