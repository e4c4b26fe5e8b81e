import sharp, { type OverlayOptions } from 'sharp';
import { PALETTES } from './palette';
import { withDefaults } from './raster';
import { PHONE_WIDTH, type Drawing } from './source';
import { escapeXml, svgDocument } from './text';

const MARGIN = 10;
const TITLE_HEIGHT = 26;
const PANE_WIDTH = PHONE_WIDTH + 2 * MARGIN;
const COLUMN_WIDTH = 2 * PANE_WIDTH + MARGIN;
const COLUMN_HEIGHT = 1400;
const COLUMNS = 2;

export interface TitledDrawing {
  title: string;
  drawing: Drawing;
}

interface Cell extends TitledDrawing {
  width: number;
  height: number;
  top: number;
  bottom: number;
}

function stackInColumns(figures: readonly TitledDrawing[]): Cell[][] {
  const columns: Cell[][] = [];
  for (const figure of figures) {
    const width = Math.min(PHONE_WIDTH, figure.drawing.width);
    const height = Math.ceil((figure.drawing.height * width) / figure.drawing.width);
    const span = TITLE_HEIGHT + height + 2 * MARGIN;
    const filled = columns.at(-1)?.at(-1)?.bottom ?? Infinity;
    const top = filled + span > COLUMN_HEIGHT ? 0 : filled;
    if (top === 0) columns.push([]);
    columns.at(-1)?.push({ ...figure, width, height, top, bottom: top + span });
  }
  return columns;
}

async function drawSheet(columns: readonly Cell[][]): Promise<Buffer> {
  const backdrop = [`<rect width="100%" height="100%" fill="${PALETTES.light.grid}"/>`];
  const overlays: OverlayOptions[] = [];
  for (const [column, cells] of columns.entries()) {
    const left = MARGIN + column * COLUMN_WIDTH;
    for (const { title, drawing, width, height, top } of cells) {
      const y = top + TITLE_HEIGHT;
      backdrop.push(
        `<text x="${left}" y="${y - 7}" font-size="13" font-weight="600">${escapeXml(title)} (${drawing.width} × ${drawing.height})</text>`,
      );
      for (const [pane, theme] of (['light', 'dark'] as const).entries()) {
        const x = left + pane * PANE_WIDTH;
        backdrop.push(
          `<rect x="${x}" y="${y}" width="${PANE_WIDTH}" height="${height + 2 * MARGIN}" fill="${PALETTES[theme].paper}"/>`,
        );
        const input = await sharp(drawing[theme])
          .resize(width, height, { fit: 'fill' })
          .png()
          .toBuffer();
        overlays.push({ input, left: x + Math.round((PANE_WIDTH - width) / 2), top: y + MARGIN });
      }
    }
  }
  const bottom = Math.max(...columns.flat().map((cell) => cell.bottom));
  const svg = svgDocument(
    MARGIN + columns.length * COLUMN_WIDTH,
    bottom + MARGIN,
    backdrop.join(''),
  );
  return sharp(Buffer.from(withDefaults(svg, PALETTES.light)))
    .composite(overlays)
    .png()
    .toBuffer();
}

/** PNG pages that show each figure at phone width, in light and dark side by side. */
export async function* contactSheets(figures: readonly TitledDrawing[]): AsyncGenerator<Buffer> {
  const columns = stackInColumns(figures);
  for (let first = 0; first < columns.length; first += COLUMNS) {
    yield await drawSheet(columns.slice(first, first + COLUMNS));
  }
}
