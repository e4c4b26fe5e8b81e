import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  label: string;
  /** A quiet remark at the far end of the label's line. */
  note?: string;
  children: ReactNode;
}

/** Things that belong together under a heading in small capitals, with no card around them. */
export function Group({ label, note, children }: Props): ReactElement {
  return (
    <View style={styles.group}>
      <Row spread wrap>
        <Text variant="label" level={2}>
          {label}
        </Text>
        {note !== undefined && (
          <Text variant="caption" color="inkMuted">
            {note}
          </Text>
        )}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
});
