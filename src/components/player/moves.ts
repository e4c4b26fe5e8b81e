/** What the student can do next with a question, by button or by key. */
import { CHOICE_LETTERS } from '@stemlark/domain/blueprint';
import type { Work } from '@stemlark/domain/sitting';
import type { Shortcuts } from '../../hooks/useShortcuts';
import type { IconName } from '../ui/Icon';
import type { Visit } from './useVisit';

interface Move {
  label: string;
  icon?: IconName;
  disabled?: boolean;
  onPress(): void;
}

export interface Turn {
  visit: Visit;
  work: Work;
  canReveal: boolean;
  isFirst: boolean;
  /** Takes the place of "Next" on the last question. */
  finish: Move | null;
  choose(choice: number): void;
  strike(choice: number): void;
  reveal(): void;
  step(by: 1 | -1): void;
  askTutor(): void;
}

export function movesOf(turn: Turn): { main: Move; other?: Move } {
  const { visit, work, finish } = turn;
  const onward = (label: string): Move => finish ?? { label, onPress: () => turn.step(1) };

  if (visit.questionHidden) {
    const label = visit.evidence ? 'Back to explanation' : 'Go to question';
    return { main: { label, onPress: () => visit.openTab('question') } };
  }
  if (work.verdict) {
    const other: Move = {
      label: 'Ask tutor',
      icon: 'chatbubble-ellipses-outline',
      onPress: turn.askTutor,
    };
    const next = onward('Next');
    return { main: { ...next, onPress: () => void (visit.settling || next.onPress()) }, other };
  }
  if (!turn.canReveal) return { main: onward('Next') };
  return {
    main: { label: 'Check answer', disabled: work.chosenIndex === null, onPress: turn.reveal },
    other: onward('Skip'),
  };
}

export function keysOf(turn: Turn): Shortcuts {
  const keys: Shortcuts = {
    enter: movesOf(turn).main.onPress,
    arrowleft: () => turn.step(-1),
    arrowright: () => turn.step(1),
  };
  if (turn.visit.questionHidden) return keys;
  CHOICE_LETTERS.forEach((letter, choice) => {
    keys[letter.toLowerCase()] = () => turn.choose(choice);
    keys[`shift+${letter.toLowerCase()}`] = () => turn.strike(choice);
  });
  return keys;
}
