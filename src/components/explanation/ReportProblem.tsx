import { MAX_REPORT_LENGTH } from '@stemlark/domain/sync';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

type Stage = 'closed' | 'writing' | 'sending' | 'sent';

/** The draft outlives the sheet, so closing it by accident loses nothing. */
export function ReportProblem({
  onReport,
}: {
  onReport: (text: string) => Promise<boolean>;
}): ReactElement {
  const [stage, setStage] = useState<Stage>('closed');
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);

  async function send(): Promise<void> {
    if (!text.trim()) return setError('Describe the problem first.');
    setStage('sending');
    const saved = await onReport(text.trim());
    setError(saved ? null : 'Your report was not saved. Try again.');
    setStage(saved ? 'sent' : 'writing');
  }

  function edit(next: string): void {
    setText(next);
    setError(null);
  }

  if (stage === 'sent')
    return <Notice tone="good" message="Thanks. Your report goes to the question bank’s editor." />;
  return (
    <>
      <Button
        compact
        variant="ghost"
        icon="alert-circle-outline"
        label="Report a problem"
        style={styles.opener}
        onPress={() => setStage('writing')}
      />
      <Sheet
        visible={stage !== 'closed'}
        title="Report a problem"
        onClose={() => setStage('closed')}
        footer={
          <Button label="Send report" busy={stage === 'sending'} onPress={() => void send()} />
        }
      >
        <Text color="inkSoft">
          A wrong key, an unclear step, a typo or a figure that is hard to read.
        </Text>
        <TextField
          multiline
          autoFocus
          label="What is wrong?"
          value={text}
          error={error}
          maxLength={MAX_REPORT_LENGTH}
          style={styles.field}
          onChangeText={edit}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  opener: { alignSelf: 'center' },
  field: { minHeight: 120, textAlignVertical: 'top' },
});
