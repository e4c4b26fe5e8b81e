import { instance } from '@viz-js/viz';
import { applyPalette, type Palette } from './palette';

const graphviz = await instance();

/** Graphviz measures labels in Helvetica. Inter is wider, so it is drawn this much smaller. */
const INTER_SCALE = 0.93;

export function diagramSvg(dot: string, palette: Palette): string {
  const font = { fontname: 'Helvetica', fontcolor: palette.ink, fontsize: 13 };
  const line = { color: palette.muted, penwidth: 1.2 };
  return graphviz
    .renderString(applyPalette(dot, palette), {
      format: 'svg',
      graphAttributes: {
        ...font,
        bgcolor: 'transparent',
        color: palette.grid,
        pad: 0.08,
        nodesep: 0.22,
        ranksep: 0.32,
      },
      nodeAttributes: {
        ...font,
        ...line,
        shape: 'box',
        style: 'rounded,filled',
        fillcolor: palette.grayWash,
        penwidth: 1,
        margin: '0.13,0.08',
        height: 0.42,
      },
      edgeAttributes: { ...font, ...line, fontsize: 12.5, arrowsize: 0.7 },
    })
    .replace(
      /font-size="([\d.]+)"/g,
      (_, size: string) => `font-size="${Number(size) * INTER_SCALE}"`,
    );
}
