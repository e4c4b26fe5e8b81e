import type { ThreadSubject } from '@stemlark/domain/tutor';
import type { ReactElement } from 'react';
import { StripedRow } from '../ui/StripedRow';
import { Text } from '../ui/Text';

export function AttachedQuestion({ subject }: { subject: ThreadSubject }): ReactElement {
  return (
    <StripedRow tone={subject.section} aria-label="Attached question">
      <Text variant="label">About this question</Text>
      <Text variant="small" numberOfLines={2}>
        {subject.stem}
      </Text>
    </StripedRow>
  );
}
