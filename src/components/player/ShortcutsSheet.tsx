import type { ReactElement } from 'react';
import { radius, size, space } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

export type KeyList = readonly (readonly [does: string, ...keys: string[]])[];

const SHARED: KeyList = [
  ['Choose or clear an answer', 'A–D'],
  ['Strike out a choice', 'Shift', 'A–D'],
  ['Previous or next question', '←', '→'],
  ['Press the main button', 'Enter'],
  ['Flag', 'F'],
  ['List the questions', 'N'],
  ['Periodic table', 'T'],
];

export function ShortcutsSheet({ own, onClose }: { own: KeyList; onClose(): void }): ReactElement {
  const styles = useStyles();
  return (
    <Sheet textOnly visible title="Keyboard shortcuts" maxWidth={size.formWidth} onClose={onClose}>
      {[...SHARED, ...own, ['Show these shortcuts', '?']].map(([does, ...keys]) => (
        <Row key={does} gap={space.xs}>
          <Text style={styles.does}>{does}</Text>
          {keys.map((key) => (
            <Text key={key} variant="small" weight="semibold" color="ink" center style={styles.key}>
              {key}
            </Text>
          ))}
        </Row>
      ))}
    </Sheet>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  does: { flex: 1 },
  key: {
    minWidth: space.xxl,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
    backgroundColor: colors.raised,
  },
}));
