/** The colors that a figure names as `@ink`, `@blue` and so on. They follow the app's themes. */

const LIGHT = {
  ink: '#16161F',
  muted: '#5E5E7A',
  grid: '#DDDCEA',
  paper: '#FFFFFF',
  blue: '#1668C4',
  orange: '#B85A00',
  green: '#1B7D3E',
  red: '#C62828',
  violet: '#6B46D9',
  blueWash: '#DCECFD',
  orangeWash: '#FFEACC',
  greenWash: '#DAF2E0',
  redWash: '#FDE1DE',
  violetWash: '#E8E4FF',
  grayWash: '#ECEBF4',
};

export type Palette = typeof LIGHT;

const DARK: Palette = {
  ink: '#F5F5FA',
  muted: '#A6A6C2',
  grid: '#38384E',
  paper: '#1A1A24',
  blue: '#5CB3F5',
  orange: '#FFA726',
  green: '#5FC97A',
  red: '#FF7B72',
  violet: '#B39DFF',
  blueWash: '#193550',
  orangeWash: '#472F10',
  greenWash: '#193D27',
  redWash: '#4A2225',
  violetWash: '#302960',
  grayWash: '#2B2B3D',
};

export const PALETTES = { light: LIGHT, dark: DARK };

/** Fills in named colors. A misspelled one would silently draw black, so it is refused. */
export function applyPalette(text: string, palette: Palette): string {
  const colors = new Map(Object.entries(palette));
  const painted = text.replace(/@(\w+)/g, (token, name: string) => colors.get(name) ?? token);
  const [, unknown] = /(?:["']|(?:fill|stroke|color):\s*)(@[a-z]+)["';]/i.exec(painted) ?? [];
  if (unknown)
    throw new Error(`${unknown} is not a color. Use @${[...colors.keys()].join(', @')}.`);
  return painted;
}
