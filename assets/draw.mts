/** Draws the app's icons from its mark. Run with `npx tsx assets/draw.mts` after changing it. */
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { darkColors } from '../src/constants/colors';
import { MARK } from '../src/constants/mark';

/** `side` is the canvas on the mark's grid; a null `corner` leaves the ground transparent. */
const PICTURES = [
  { file: 'icon.png', pixels: 1024, side: 126, corner: 0 },
  // Android masks all but the middle two thirds.
  { file: 'adaptive-icon.png', pixels: 1024, side: 176, corner: null },
  { file: 'splash.png', pixels: 512, side: 130, corner: 65 },
  { file: 'favicon.png', pixels: 96, side: 104, corner: 26 },
];

for (const { file, pixels, side, corner } of PICTURES) {
  const inset = (side - 100) / 2;
  const ground = `<rect width="${side}" height="${side}" rx="${corner}" fill="${darkColors.brandFill}"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 ${side} ${side}">
    ${corner === null ? '' : ground}
    <g transform="translate(${inset} ${inset})" fill="${darkColors.onFill}" fill-rule="evenodd">
      <path d="${MARK.lark}"/><path d="${MARK.wing}"/>
    </g>
  </svg>`;
  const picture = sharp(Buffer.from(svg));
  // The App Store refuses an icon that has an alpha channel.
  if (corner === 0) picture.removeAlpha();
  await picture.png().toFile(fileURLToPath(new URL(file, import.meta.url)));
}
