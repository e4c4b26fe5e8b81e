import type { Outcome } from '@stemlark/domain/sets';
import type { Tone } from '../../constants/theme';
import type { IconName } from '../ui/Icon';

export const OUTCOMES: Record<Outcome, { name: string; tone: Tone; icon: IconName }> = {
  correct: { name: 'Correct', tone: 'good', icon: 'checkmark-circle' },
  incorrect: { name: 'Incorrect', tone: 'bad', icon: 'close-circle' },
  omitted: { name: 'Omitted', tone: 'neutral', icon: 'remove-circle' },
};
