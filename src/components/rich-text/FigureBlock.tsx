import type { BlockOf } from '@stemlark/domain/richText/document';
import { use, useState, type ReactElement } from 'react';
import { Pressable, Text, View } from 'react-native';
import { radius, space } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { IconButton } from '../ui/IconButton';
import { CaptionWords } from './CaptionWords';
import { RichTextContext, useIsEvidence } from './context';
import { FigureImage } from './FigureImage';
import { FigureViewer } from './FigureViewer';
import { useLineStyle } from './useLineStyle';

/** Figures are drawn with labels of about this size. Given room, they grow to match the caption. */
const LABEL_SIZE = 12;

export function FigureBlock({ block }: { block: BlockOf<'figure'> }): ReactElement | null {
  const styles = useStyles();
  const { assets, variant } = use(RichTextContext);
  const caption = useLineStyle('caption');
  const isEvidence = useIsEvidence(block);
  const [enlarged, setEnlarged] = useState(false);

  const figure = Object.hasOwn(assets.figures, block.name) ? assets.figures[block.name] : undefined;
  if (!figure) return null;
  const picture = [styles.picture, { maxWidth: (figure.width * caption.fontSize) / LABEL_SIZE }];
  // A tap on a choice answers the question, so its figure is enlarged from a button beside it.
  if (variant === 'choice')
    return (
      <View style={picture}>
        <FigureImage figure={figure} />
      </View>
    );

  return (
    <View role="figure" style={[styles.figure, isEvidence && styles.evidence]}>
      <Pressable accessible={false} tabIndex={-1} style={picture} onPress={() => setEnlarged(true)}>
        <FigureImage figure={figure} />
      </Pressable>
      <View style={styles.foot}>
        <Text style={[caption, styles.caption]}>
          <CaptionWords caption={figure.caption} />
        </Text>
        <IconButton
          icon="expand-outline"
          label="Enlarge figure"
          style={styles.enlarge}
          onPress={() => setEnlarged(true)}
        />
      </View>
      {enlarged && <FigureViewer figure={figure} onClose={() => setEnlarged(false)} />}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  figure: { gap: space.xs },
  evidence: {
    padding: space.sm,
    borderWidth: 2,
    borderColor: colors.brandInk,
    borderRadius: radius.md,
  },
  picture: { width: '100%', alignSelf: 'center' },
  foot: { flexDirection: 'row', alignItems: 'center' },
  caption: { flex: 1 },
  enlarge: { alignSelf: 'flex-start', marginRight: -space.sm },
}));
