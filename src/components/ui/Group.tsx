import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { Text } from './Text';

interface Props {
  label: string;
  children: ReactNode;
}

/** Things that belong together under a heading in small capitals, with no card around them. */
export function Group({ label, children }: Props): ReactElement {
  return (
    <View style={styles.group}>
      <Text variant="label" level={2}>
        {label}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
});
