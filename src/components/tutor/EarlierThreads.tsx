import { SECTION_FACTS, topicName } from '@stemlark/domain/blueprint';
import type { ThreadSummary } from '@stemlark/domain/tutor';
import { useState, type ReactElement } from 'react';
import { Sheet } from '../ui/Sheet';
import { StripedRow } from '../ui/StripedRow';
import { Text } from '../ui/Text';
import { formatDay } from '../ui/wording';

interface Props {
  threads: ThreadSummary[];
  onOpen: (questionId: string) => void;
}

export function EarlierThreads({ threads, onOpen }: Props): ReactElement {
  const [listed, setListed] = useState(false);

  function open(questionId: string): void {
    setListed(false);
    onOpen(questionId);
  }

  return (
    <>
      <StripedRow tone="brand" onPress={() => setListed(true)}>
        <Text variant="label">{`Earlier threads · ${threads.length}`}</Text>
        <Text variant="small" numberOfLines={1}>
          {threads[0]?.subject?.stem}
        </Text>
      </StripedRow>
      <Sheet visible={listed} title="Earlier threads" onClose={() => setListed(false)}>
        {threads.map((thread) => (
          <ThreadRow key={thread.questionId} thread={thread} onOpen={open} />
        ))}
      </Sheet>
    </>
  );
}

function ThreadRow({
  thread,
  onOpen,
}: { thread: ThreadSummary } & Pick<Props, 'onOpen'>): ReactElement | null {
  const { questionId, subject, lastAsked, updatedAt } = thread;
  if (!subject || questionId === null) return null;
  return (
    <StripedRow tone={subject.section} onPress={() => onOpen(questionId)}>
      <Text variant="small" weight="semibold" tone={subject.section} numberOfLines={1}>
        {`${SECTION_FACTS[subject.section].name} · ${topicName(subject.topic)}`}
      </Text>
      <Text variant="strong" numberOfLines={2}>
        {subject.stem}
      </Text>
      <Text variant="small" numberOfLines={1}>{`${formatDay(updatedAt)} · You: ${lastAsked}`}</Text>
    </StripedRow>
  );
}
