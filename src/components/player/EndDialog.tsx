import type { Progress } from '@stemlark/domain/sitting';
import type { ReactElement } from 'react';
import { Badge } from '../ui/Badge';
import { Dialog, type DialogAction } from '../ui/Dialog';
import { Row } from '../ui/Row';

interface Props {
  progress: readonly Progress[];
  onGoTo(index: number): void;
  onEnd(): void;
  onClose(): void;
}

export function EndDialog({ progress, onGoTo, onEnd, onClose }: Props): ReactElement {
  const unanswered = progress.filter(({ state }) => state === 'unanswered');
  const flagged = progress.filter((question) => question.flagged);
  const done = unanswered.length === 0;

  function wayTo([first]: Progress[], label: string): DialogAction[] {
    if (!first) return [];
    const onPress = (): void => {
      onClose();
      onGoTo(first.index);
    };
    return [{ label, variant: 'secondary', onPress }];
  }

  return (
    <Dialog
      visible
      title="End this set?"
      message={`${done ? '' : 'Unanswered questions earn no credit. '}You can’t change your answers afterward.`}
      cancelLabel="Keep going"
      actions={[
        { label: 'End set', onPress: onEnd },
        ...wayTo(unanswered, 'Go to unanswered'),
        ...wayTo(flagged, 'Go to flagged'),
      ]}
      onClose={onClose}
    >
      <Row wrap>
        <Badge
          label={`${unanswered.length} unanswered`}
          tone={done ? 'good' : 'bad'}
          icon={done ? 'checkmark-circle' : 'ellipse-outline'}
        />
        <Badge
          label={`${flagged.length} flagged`}
          tone={flagged.length > 0 ? 'warn' : 'neutral'}
          icon="flag"
        />
      </Row>
    </Dialog>
  );
}
