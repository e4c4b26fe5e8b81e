import { INNER_SERIES, PERIODS, type TableRow } from '@stemlark/domain/elements';
import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { size, space } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

/** Eighteen columns, each wide enough for a mass. */
const TABLE_WIDTH = 18 * 43;

export function PeriodicTableSheet({ onClose }: { onClose(): void }): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const minWidth = TABLE_WIDTH * fontScale;

  const rowOf = (row: TableRow, key: number): ReactElement => (
    <View key={key} style={styles.row}>
      {row.map((element, column) =>
        element ? (
          <View
            key={column}
            accessible
            role="img"
            aria-label={`${element.name}, number ${element.number}, mass ${element.mass}`}
            style={[styles.place, styles.element]}
          >
            <Text variant="caption" tone="brand">
              {element.number}
            </Text>
            <Text variant="button">{element.symbol}</Text>
            <Text variant="caption">{element.mass}</Text>
          </View>
        ) : (
          <View key={column} style={styles.place} />
        ),
      )}
    </View>
  );

  return (
    <Sheet textOnly visible title="Periodic table" maxWidth={size.pageWidth} onClose={onClose}>
      {width < minWidth && <Text variant="small">Scroll sideways for the rest of the table.</Text>}
      <ScrollView horizontal tabIndex={0} contentContainerStyle={[styles.table, { minWidth }]}>
        {PERIODS.map(rowOf)}
        <View style={styles.spacer} />
        {INNER_SERIES.map(rowOf)}
      </ScrollView>
    </Sheet>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  table: { flexGrow: 1, flexDirection: 'column', gap: 2 },
  row: { flexDirection: 'row', gap: 2 },
  place: { flex: 1 },
  element: {
    alignItems: 'center',
    paddingVertical: 2,
    borderRadius: 6,
    backgroundColor: colors.raised,
  },
  spacer: { height: space.sm },
}));
