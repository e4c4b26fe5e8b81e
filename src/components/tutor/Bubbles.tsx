import type { TutorMessage } from '@stemlark/domain/tutor';
import { memo, useEffect, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radius, space } from '../../constants/theme';
import { themedStyles, useReadingSize } from '../../hooks/useTheme';
import { RichText } from '../rich-text/RichText';
import { Text } from '../ui/Text';

const PULSE_MS = 450;

export function StudentBubble({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  const size = useReadingSize();
  return (
    <View style={[styles.bubble, styles.student]}>
      <Text selectable style={size}>
        {text}
      </Text>
    </View>
  );
}

export const TutorBubble = memo(function TutorBubble({
  message,
}: {
  message: TutorMessage;
}): ReactElement {
  const styles = useStyles();
  const assets = useMemo(() => ({ figures: {}, math: message.math }), [message.math]);
  return (
    <View role="article" style={[styles.bubble, styles.tutor, styles.reply]}>
      <Text variant="label" tone="brand">
        AI tutor
      </Text>
      <RichText text={message.text} assets={assets} />
    </View>
  );
});

export function TypingBubble(): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="status"
      aria-label="The tutor is typing"
      style={[styles.bubble, styles.tutor, styles.typing]}
    >
      {[0, 1, 2].map((index) => (
        <Dot key={index} delay={(index * PULSE_MS) / 3} />
      ))}
    </View>
  );
}

function Dot({ delay }: { delay: number }): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }), [opacity]);
  useEffect(() => {
    opacity.set(withDelay(delay, withRepeat(withTiming(0.3, { duration: PULSE_MS }), -1, true)));
  }, [opacity, delay]);
  return <Animated.View style={[styles.dot, pulse]} />;
}

const useStyles = themedStyles(({ colors }) => ({
  bubble: { paddingHorizontal: 14, paddingVertical: space.md, borderRadius: radius.lg },
  student: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    backgroundColor: colors.brandWash,
    borderBottomRightRadius: space.xs,
  },
  tutor: {
    backgroundColor: colors.sheet,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderBottomLeftRadius: space.xs,
  },
  reply: { gap: space.sm, marginRight: '4%' },
  typing: { alignSelf: 'flex-start', flexDirection: 'row', gap: 6, paddingVertical: space.lg },
  dot: {
    width: space.sm,
    height: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.brandInk,
  },
}));
