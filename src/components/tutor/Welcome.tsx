import type { ReactElement } from 'react';
import { EmptyState } from '../ui/States';

export function Welcome({ isGeneral }: { isGeneral: boolean }): ReactElement {
  return (
    <EmptyState
      icon="chatbubble-ellipses-outline"
      title={isGeneral ? 'What are you studying?' : 'What is still unclear?'}
      message={
        isGeneral
          ? 'Ask about any exam topic, or choose “Ask tutor” after a question. Replies are written by AI and can be wrong.'
          : 'The tutor has read this question and its explanation. Replies are written by AI and can be wrong.'
      }
    />
  );
}
