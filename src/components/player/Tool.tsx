import { memo, type ReactElement } from 'react';
import { IconButton } from '../ui/IconButton';

/** A button in the header, which moving to another question doesn't redraw. */
export const Tool = memo(IconButton);

export function FlagTool({
  flagged,
  onPress,
}: {
  flagged: boolean;
  onPress(): void;
}): ReactElement {
  return (
    <Tool
      icon={flagged ? 'flag' : 'flag-outline'}
      label="Flag"
      color={flagged ? 'warnInk' : undefined}
      selected={flagged}
      onPress={onPress}
    />
  );
}
