import type { RichAssets } from '@stemlark/domain/content';
import { figureNamesIn } from '@stemlark/domain/richText/text';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../ui/IconButton';
import { FigureViewer } from './FigureViewer';

interface Props {
  text: string;
  assets: RichAssets;
  letter: string;
}

/** Opens the figure in a choice, if it has one. */
export function ChoiceFigureButton({ text, assets, letter }: Props): ReactElement | null {
  const [enlarged, setEnlarged] = useState(false);
  const [name] = figureNamesIn(text);
  const figure = name === undefined ? undefined : assets.figures[name];
  if (!figure) return null;
  return (
    <>
      <IconButton
        icon="expand-outline"
        label={`Enlarge figure ${letter}`}
        onPress={() => setEnlarged(true)}
      />
      {enlarged && <FigureViewer figure={figure} onClose={() => setEnlarged(false)} />}
    </>
  );
}
