import type { Figure } from '@stemlark/domain/content';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { lightColors } from '../../constants/colors';
import { radius, space } from '../../constants/theme';
import { useFigureSource } from '../../hooks/useFigureSource';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

/** As wide as its parent. It has its height before the file arrives, so no text moves. */
export function FigureImage({ figure }: { figure: Figure }): ReactElement {
  const styles = useStyles();
  const { scheme } = useTheme();
  const { uri, failed, retry } = useFigureSource(figure[scheme]);
  const [unreadable, setUnreadable] = useState<string | null>(null);

  function tryAgain(): void {
    setUnreadable(null);
    retry();
  }

  if (failed || (uri !== null && uri === unreadable)) {
    return (
      <View style={[styles.frame, styles.waiting, styles.failure]}>
        <Text variant="strong" center>
          This figure did not load.
        </Text>
        <Text variant="small" center>
          {figure.alt}
        </Text>
        <Button compact variant="secondary" icon="refresh" label="Try again" onPress={tryAgain} />
      </View>
    );
  }

  return (
    <View style={[styles.frame, figure.onCard && styles.card, uri === null && styles.waiting]}>
      <View style={{ aspectRatio: figure.width / figure.height }}>
        {uri !== null && (
          <Image
            accessible
            accessibilityLabel={figure.alt}
            source={{ uri }}
            contentFit="contain"
            loading="eager"
            draggable={false}
            allowDownscaling={false}
            // The file is on the device already, and a second copy would outlive "Clear downloads".
            cachePolicy="memory"
            style={StyleSheet.absoluteFill}
            onError={() => setUnreadable(uri)}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: { width: '100%', borderRadius: radius.sm },
  card: { padding: space.sm, backgroundColor: lightColors.sheet },
  waiting: { backgroundColor: colors.well },
  failure: { alignItems: 'center', gap: space.sm, padding: space.md },
}));
