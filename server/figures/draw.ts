import { createHash } from 'node:crypto';
import { readImageFile } from './imageFile';
import { applyPalette, PALETTES, type Palette } from './palette';
import { measure, rasterizePicture, rasterizeThemed } from './raster';
import type { Drawing, FigureSource } from './source';

/** Raise this when the palette or a default changes, so that the next import draws figures anew. */
const STYLE_VERSION = 2;

/** Equal for sources that give the same drawing, wherever their files are kept. */
export async function sourceHash(source: FigureSource): Promise<string> {
  const hash = createHash('sha256').update(`${STYLE_VERSION}`);
  if (source.kind === 'file') hash.update(await readImageFile(source.folder, source.path));
  else hash.update(JSON.stringify({ ...source, folder: undefined }));
  if (source.kind === 'exported') {
    hash.update(await readImageFile(source.folder, source.light));
    hash.update(await readImageFile(source.folder, source.dark));
  }
  return hash.digest('hex');
}

async function inBothThemes(
  toSvg: (palette: Palette) => string | Promise<string>,
): Promise<Drawing> {
  const light = await rasterizeThemed(await toSvg(PALETTES.light), PALETTES.light);
  const dark = await rasterizeThemed(await toSvg(PALETTES.dark), PALETTES.dark);
  return {
    light: light.bytes,
    dark: dark.bytes,
    width: light.width,
    height: light.height,
    onCard: false,
  };
}

async function readWebp(folder: string, name: string): Promise<Buffer> {
  const bytes = await readImageFile(folder, name);
  if ((await measure(bytes)).format !== 'webp') throw new Error(`"${name}" is not a WebP file.`);
  return bytes;
}

/** Each drawing library takes a while to load, so it is loaded only when a figure needs it. */
export async function drawFigure(source: FigureSource): Promise<Drawing> {
  switch (source.kind) {
    case 'vegaLite': {
      const { chartSvg } = await import('./chart');
      return inBothThemes((palette) => chartSvg(source.spec, palette));
    }
    case 'smiles': {
      const { moleculesSvg } = await import('./molecules');
      return inBothThemes((palette) => moleculesSvg(source.molecules, palette));
    }
    case 'dot': {
      const { diagramSvg } = await import('./diagram');
      return inBothThemes((palette) => diagramSvg(source.text, palette));
    }
    case 'svg':
      return inBothThemes((palette) => applyPalette(source.text, palette));
    case 'file':
      return rasterizePicture(await readImageFile(source.folder, source.path));
    case 'exported': {
      const { folder, width, height, onCard } = source;
      return {
        width,
        height,
        onCard,
        light: await readWebp(folder, source.light),
        dark: await readWebp(folder, source.dark),
      };
    }
  }
}
