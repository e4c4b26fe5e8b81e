import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { BrandMark } from '../ui/BrandMark';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

interface Props {
  headline: string;
  lead: string;
  /** Goes under the headline where there are two columns, and else after the children. */
  aside: ReactNode;
  children: ReactNode;
}

/** The frame of the two screens that stand before the app: Sign-in and Paywall. */
export function Doorway({ headline, lead, aside, children }: Props): ReactElement {
  const { twoColumns, wide } = useLayout();
  return (
    <Screen width={twoColumns ? 'wide' : 'form'}>
      <View style={[styles.page, twoColumns && styles.sideBySide, wide && styles.airy]}>
        <View style={[styles.pitch, twoColumns && styles.half]}>
          <Row gap={space.md}>
            <BrandMark size={size.target} />
            <Text variant="numeral">Stemlark</Text>
          </Row>
          <View style={styles.words}>
            <Text variant={wide ? 'display' : 'title'} level={1}>
              {headline}
            </Text>
            <Text color="inkSoft">{lead}</Text>
          </View>
          {twoColumns && aside}
        </View>
        <View style={[styles.main, twoColumns && styles.half]}>{children}</View>
        {!twoColumns && aside}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: space.xl, paddingTop: space.xl },
  sideBySide: { flexDirection: 'row', justifyContent: 'center' },
  airy: { alignItems: 'center', gap: space.xxxl * 2, paddingBottom: space.xxxl },
  half: { flex: 1, maxWidth: size.formWidth },
  pitch: { gap: space.xl },
  words: { gap: space.sm },
  main: { gap: space.md },
});
