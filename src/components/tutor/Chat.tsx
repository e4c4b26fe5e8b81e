import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import type { TutorChat } from '../../hooks/useTutorChat';
import { Badge } from '../ui/Badge';
import { pageColumn, Screen } from '../ui/Screen';
import { LoadingState } from '../ui/States';
import { counted } from '../ui/wording';
import { Composer } from './Composer';
import { MessageList } from './MessageList';

const FEW_MESSAGES = 10;

interface Props {
  chat: TutorChat;
  /** Stays above the messages where there is room, and otherwise scrolls with them. */
  lead: ReactNode;
  onClose?: () => void;
}

export function Chat({ chat, lead, onClose }: Props): ReactElement {
  const { short, narrow } = useLayout();
  const { remaining } = chat;
  const allowance = remaining !== null && (
    <Badge
      label={`${narrow ? remaining : counted(remaining, 'message')} left today`}
      tone={remaining <= FEW_MESSAGES ? 'warn' : 'neutral'}
    />
  );

  return (
    <Screen
      title="Tutor"
      action={allowance}
      onClose={onClose}
      scroll={false}
      plainFooter
      footer={<Composer chat={chat} />}
    >
      {!short && lead ? <View style={[pageColumn(), styles.lead]}>{lead}</View> : null}
      {chat.messages ? (
        <MessageList
          messages={chat.messages}
          sending={chat.sending}
          isGeneral={chat.isGeneral}
          lead={short && lead}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  lead: { paddingVertical: space.xs },
});
