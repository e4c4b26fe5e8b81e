import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { fonts } from '../../constants/typography';

/** Goes inside a Text. A leading "Figure 1" is bold, like the "Table 1" under a table. */
export function CaptionWords({ caption }: { caption: string }): ReactElement {
  const number = /^Figure \d+[.:]?/.exec(caption)?.[0] ?? '';
  return (
    <>
      <Text style={styles.number}>{number}</Text>
      {caption.slice(number.length)}
    </>
  );
}

const styles = StyleSheet.create({
  number: { fontFamily: fonts.semibold },
});
