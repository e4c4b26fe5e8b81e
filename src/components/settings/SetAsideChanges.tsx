import type { Change } from '@stemlark/domain/changes';
import type { PracticeSet } from '@stemlark/domain/sets';
import { useState, type ReactElement } from 'react';
import { useStudy } from '../../hooks/useStudy';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { StripedRow } from '../ui/StripedRow';
import { Text } from '../ui/Text';
import { counted, formatDay } from '../ui/wording';

const KINDS: Record<Change['entity'], string> = {
  create: 'New set',
  delete: 'Deletion',
  name: 'New name',
  mode: 'Mode switch',
  position: 'Place in the set',
  end: 'End of the set',
  answer: 'Answer',
  reveal: 'Checked answer',
  flag: 'Flag',
  strikes: 'Strike-out',
  time: 'Time spent',
  highlight: 'Highlight',
  erase: 'Erased highlight',
  report: 'Problem report',
};

/** The changes that the server will never take, each with its reason. */
export function SetAsideChanges(): ReactElement | null {
  const setAside = useStudy((state) => state.setAside);
  const sets = useStudy((state) => state.sets);
  const [open, setOpen] = useState(false);
  if (setAside.length === 0) return null;

  return (
    <>
      <Notice
        message={`${counted(setAside.length, 'change')} could not be synced.`}
        action={{ label: 'Details', onPress: () => setOpen(true) }}
      />
      <Sheet textOnly visible={open} title="Changes set aside" onClose={() => setOpen(false)}>
        <Text color="inkSoft">
          These were refused and won’t be sent again. The rest of your work is not affected.
        </Text>
        {setAside.map(({ writerId, clientSeq, change, refusal }) => (
          <StripedRow key={`${writerId} ${clientSeq}`} tone="warn">
            <Text variant="strong">{KINDS[change.entity]}</Text>
            <Text variant="small">{placeOf(change, sets.get(change.setId))}</Text>
            <Text variant="small" tone="warn">
              {refusal}
            </Text>
          </StripedRow>
        ))}
      </Sheet>
    </>
  );
}

function placeOf(change: Change, set: PracticeSet | undefined): string {
  const number = set && 'questionId' in change ? set.questionIds.indexOf(change.questionId) + 1 : 0;
  const name = 'name' in change ? change.name : set?.name;
  return [name, number > 0 && `Question ${number}`, formatDay(change.updatedAt)]
    .filter(Boolean)
    .join(' · ');
}
