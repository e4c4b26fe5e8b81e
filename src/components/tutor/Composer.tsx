import { MAX_MESSAGE_LENGTH, TUTOR_NOTICES } from '@stemlark/domain/tutor';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import type { TutorChat } from '../../hooks/useTutorChat';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { TextField } from '../ui/TextField';
import { draftFieldProps } from './draftField';
import { QuickPrompts } from './QuickPrompts';

export function Composer({ chat }: { chat: TutorChat }): ReactElement {
  const { short, landscape } = useLayout();
  const oneRow = short && landscape;
  const text = chat.draft.trim();
  const tooLong = text.length > MAX_MESSAGE_LENGTH;
  const idle = chat.blocked === null && chat.sending === null;
  const canSend = idle && text !== '' && !tooLong;

  const prompts = <QuickPrompts disabled={!idle} onSend={chat.send} />;

  function submit(): void {
    if (canSend) chat.send(text);
  }

  return (
    <>
      <Trouble chat={chat} />
      {!oneRow && prompts}
      <View style={styles.entry}>
        {oneRow && text === '' && <View style={styles.beside}>{prompts}</View>}
        <TextField
          {...draftFieldProps(submit)}
          multiline
          hideLabel
          label="Message"
          placeholder={chat.isGeneral ? 'Ask about any topic' : 'Ask about this question'}
          value={chat.draft}
          error={tooLong ? TUTOR_NOTICES.tooLong : null}
          disabled={chat.blocked !== null}
          containerStyle={styles.field}
          onChangeText={chat.setDraft}
        />
        <IconButton
          variant="filled"
          icon="arrow-up"
          label="Send"
          disabled={!canSend}
          onPress={submit}
        />
      </View>
    </>
  );
}

function Trouble({ chat }: { chat: TutorChat }): ReactElement | null {
  const { blocked, failure, loadError } = chat;
  if (blocked)
    return (
      <Notice
        message={blocked}
        icon={blocked === TUTOR_NOTICES.offline ? 'cloud-offline-outline' : undefined}
      />
    );
  if (failure)
    return (
      <Notice
        tone="bad"
        message={failure.reason}
        action={{ label: 'Resend', onPress: () => chat.send(failure.text) }}
      />
    );
  if (loadError)
    return <Notice message={loadError} action={{ label: 'Reload', onPress: chat.reload }} />;
  return null;
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  beside: { alignSelf: 'center' },
  field: { flex: 1 },
});
