import { QUICK_PROMPTS } from '@stemlark/domain/tutor';
import type { ReactElement } from 'react';
import { radius, size, space } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { Row } from '../ui/Row';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

interface Props {
  disabled: boolean;
  onSend: (prompt: string) => void;
}

/** Tighter than chips, and the long one wraps, so that all three show on the smallest phone. */
export function QuickPrompts({ disabled, onSend }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Row gap={space.xs}>
      {Object.values(QUICK_PROMPTS).map((prompt) => (
        <Tappable
          key={prompt}
          disabled={disabled}
          style={[
            styles.prompt,
            prompt === QUICK_PROMPTS.formula && styles.long,
            disabled && styles.disabled,
          ]}
          onPress={() => onSend(prompt)}
        >
          <Text variant="caption" weight="semibold" center maxFontSizeMultiplier={1.3}>
            {prompt}
          </Text>
        </Tappable>
      ))}
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  prompt: {
    minHeight: size.target,
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.sheet,
  },
  long: { flexShrink: 1 },
  disabled: { opacity: 0.5 },
}));
