import type { Section } from '@stemlark/domain/blueprint';
import type { Source } from '@stemlark/domain/builder/plan';
import type { IconName } from '../ui/Icon';
import { counted, formatCount } from '../ui/wording';

export const SECTION_ICONS: Record<Section, IconName> = {
  ChemPhys: 'flask-outline',
  CARS: 'book-outline',
  BioBiochem: 'leaf-outline',
  PsychSoc: 'people-outline',
};

/** "96 unused", "2 flagged" or "140 questions". */
export function countInSource(count: number, source: Source): string {
  return source === 'all' ? counted(count, 'question') : `${formatCount(count)} ${source}`;
}
