import type { BlockOf } from '@stemlark/domain/richText/document';
import { use, useMemo, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { radius, space } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { columnWidths } from './columnWidths';
import { RichTextContext, useIsEvidence } from './context';
import { TextLine } from './TextLine';
import { useLineStyle } from './useLineStyle';

const PADDING = 6;

/** Fills the width if it fits, and otherwise scrolls sideways by itself. */
export function Table({ block }: { block: BlockOf<'table'> }): ReactElement {
  const styles = useStyles();
  const { math } = use(RichTextContext).assets;
  const { fontSize } = useLineStyle('cell');
  const isEvidence = useIsEvidence(block);
  const [room, setRoom] = useState(0);

  const columns = useMemo(
    () =>
      columnWidths(block.rows, math, fontSize).map(({ least, ideal }) => ({
        width: Math.ceil(least) + 2 * PADDING,
        flexGrow: ideal - least + fontSize,
      })),
    [block, math, fontSize],
  );
  const width = columns.reduce((total, column) => total + column.width, 2 * PADDING);

  return (
    <View style={styles.block}>
      <ScrollView
        horizontal
        tabIndex={0}
        style={[styles.frame, isEvidence && styles.evidence]}
        contentContainerStyle={styles.grow}
        onLayout={(event) => setRoom(event.nativeEvent.layout.width)}
      >
        <View role="table" style={[styles.grow, { width }]}>
          {block.rows.map((cells, row) => (
            <View key={row} role="row" style={[styles.row, row === 0 ? styles.head : styles.ruled]}>
              {cells.map((cell, column) => (
                <View
                  key={column}
                  role={row === 0 ? 'columnheader' : 'cell'}
                  style={[styles.cell, columns[column]]}
                >
                  <TextLine line={cell} kind={row === 0 ? 'header' : 'cell'} align={cell.align} />
                </View>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
      {room > 0 && width > room + 2 * PADDING && (
        <Row aria-hidden gap={space.xs} style={styles.hint}>
          <Text variant="caption" color="inkMuted">
            Scroll for more columns
          </Text>
          <Icon name="arrow-forward" size={13} color="inkMuted" />
        </Row>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  block: { gap: space.xs },
  frame: {
    flexGrow: 0,
    backgroundColor: colors.sheet,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.md,
  },
  evidence: { backgroundColor: colors.brandWash, borderColor: colors.brandInk, borderWidth: 2 },
  grow: { flexGrow: 1 },
  row: { flexDirection: 'row', paddingHorizontal: PADDING },
  head: { backgroundColor: colors.raised },
  ruled: { borderTopWidth: 1, borderColor: colors.hairline },
  cell: { justifyContent: 'center', paddingHorizontal: PADDING, paddingVertical: space.sm },
  hint: { alignSelf: 'flex-end' },
}));
