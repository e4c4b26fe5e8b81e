import type { ReactElement } from 'react';
import { size } from '../../constants/theme';
import { AppearanceFields } from '../settings/AppearanceFields';
import { Sheet } from '../ui/Sheet';

export function ReadingSheet({ onClose }: { onClose(): void }): ReactElement {
  return (
    <Sheet visible title="Text size and theme" maxWidth={size.formWidth} onClose={onClose}>
      <AppearanceFields />
    </Sheet>
  );
}
