import type { TutorMessage } from '@stemlark/domain/tutor';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { space } from '../../constants/theme';
import { pageColumn } from '../ui/Screen';
import { StudentBubble, TutorBubble, TypingBubble } from './Bubbles';
import { Welcome } from './Welcome';

interface Props {
  messages: TutorMessage[];
  sending: string | null;
  isGeneral: boolean;
  lead: ReactNode;
}

export function MessageList({ messages, sending, isGeneral, lead }: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const bubbles = messages.map((message, index) =>
    message.role === 'user' ? (
      <StudentBubble key={index} text={message.text} />
    ) : (
      <TutorBubble key={index} message={message} />
    ),
  );
  if (sending !== null)
    bubbles.push(
      <StudentBubble key={messages.length} text={sending} />,
      <TypingBubble key="typing" />,
    );
  // A message is only ever stored together with its reply.
  const exchanges = Array.from({ length: Math.ceil(bubbles.length / 2) }, (_, index) =>
    bubbles.slice(2 * index, 2 * index + 2),
  );

  // To the start of the newest exchange, not its end: a long reply is read from its first line.
  const showFromStart = (event: LayoutChangeEvent): void =>
    scroller.current?.scrollTo({ y: event.nativeEvent.layout.y - space.sm, animated: false });

  return (
    <ScrollView
      ref={scroller}
      role="log"
      aria-label="Messages"
      aria-live="polite"
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[pageColumn(), styles.content]}
    >
      {lead}
      {exchanges.length === 0 && <Welcome isGeneral={isGeneral} />}
      {exchanges.map((exchange, index) => (
        <View
          key={index}
          style={styles.exchange}
          onLayout={index === exchanges.length - 1 ? showFromStart : undefined}
        >
          {exchange}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingVertical: space.sm, gap: space.lg },
  exchange: { gap: space.md },
});
