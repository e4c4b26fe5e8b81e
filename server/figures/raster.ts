import { fileURLToPath } from 'node:url';
import sharp, { type Sharp } from 'sharp';
import { PALETTES, type Palette } from './palette';
import type { Drawing } from './source';

// Read when the first label is drawn. Without them text depends on the machine's fonts.
process.env.FONTCONFIG_FILE = fileURLToPath(new URL('fonts/fonts.conf', import.meta.url));
process.env.PANGOCAIRO_BACKEND = 'fontconfig';

const PIXELS_PER_POINT = 3;
const MAX_SIDE_PIXELS = 2400;
const MAX_MEGAPIXELS = 50;
const MAX_PICTURE_POINTS = 680;
const PICTURE_FORMATS = ['png', 'jpeg', 'svg', 'webp', 'gif'];

interface Raster {
  bytes: Buffer;
  width: number;
  height: number;
}

/** The renderer would load none of these, and leave a hole without saying so. */
function refuseOutsideContent(svg: string): void {
  if (
    /<!ENTITY|<xi:include|@import|<(?:image|use|feImage)\b[^>]*href\s*=\s*["'](?!#|data:)/.test(svg)
  ) {
    throw new Error('An SVG cannot load other files or declare entities. Embed what it needs.');
  }
}

/** Reads an image's header, refusing what is too large to decode. */
export async function measure(
  bytes: Buffer,
): Promise<{ format: string; width: number; height: number }> {
  const { format, autoOrient } = await sharp(bytes, { limitInputPixels: false }).metadata();
  if (!PICTURE_FORMATS.includes(format)) throw new Error('Save the image as PNG, JPEG or SVG.');
  if (autoOrient.width * autoOrient.height > MAX_MEGAPIXELS * 1e6) {
    throw new Error(`The image is over the limit of ${MAX_MEGAPIXELS} megapixels. Scale it down.`);
  }
  return { format, ...autoOrient };
}

async function toWebp(input: Buffer, finish: (image: Sharp) => Sharp): Promise<Raster> {
  const { format, width, height } = await measure(input);
  if (format === 'svg') refuseOutsideContent(input.toString());
  // sharp draws an SVG at the size asked for. Its `density` would scale one sized in points twice.
  const wanted = format === 'svg' ? PIXELS_PER_POINT : 1;
  const scale = Math.min(wanted, MAX_SIDE_PIXELS / Math.max(width, height));
  const bytes = await finish(sharp(input, { autoOrient: true }))
    .resize(Math.ceil(width * scale))
    .webp(format === 'jpeg' ? { quality: 85 } : { lossless: true, effort: 1 })
    .toBuffer();
  return { bytes, width, height };
}

/** Gives the root element the theme's text style, unless it has its own. */
export function withDefaults(svg: string, palette: Palette): string {
  const defaults = {
    xmlns: 'http://www.w3.org/2000/svg',
    'font-family': 'Inter',
    'font-size': '12',
    fill: palette.ink,
    color: palette.ink,
  };
  return svg.replace(/<svg\b([^>]*)>/, (_, own: string) => {
    const added = Object.entries(defaults).filter(
      ([name]) => !new RegExp(`\\s${name}\\s*=`).test(own),
    );
    return `<svg${added.map(([name, value]) => ` ${name}="${value}"`).join('')}${own}>`;
  });
}

export function rasterizeThemed(svg: string, palette: Palette): Promise<Raster> {
  return toWebp(Buffer.from(withDefaults(svg, palette)), (image) => image);
}

/** An outside picture keeps its colors in both themes, on white. */
export async function rasterizePicture(file: Buffer): Promise<Drawing> {
  const { bytes, width, height } = await toWebp(file, (image) =>
    image.flatten({ background: PALETTES.light.paper }),
  );
  const scale = Math.min(1, MAX_PICTURE_POINTS / width);
  return {
    light: bytes,
    dark: bytes,
    width: Math.round(width * scale),
    height: Math.ceil(height * scale),
    onCard: true,
  };
}
