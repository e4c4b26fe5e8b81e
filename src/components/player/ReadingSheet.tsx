import type { ReactElement } from 'react';
import { size } from '../../constants/theme';
import { AppearanceCard } from '../settings/AppearanceCard';
import { Sheet } from '../ui/Sheet';

export function ReadingSheet({ onClose }: { onClose(): void }): ReactElement {
  return (
    <Sheet visible title="Text size and theme" maxWidth={size.formWidth} onClose={onClose}>
      <AppearanceCard />
    </Sheet>
  );
}
