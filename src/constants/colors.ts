/** Every text color reaches 4.5:1 on every ground and wash of its theme. */
export const darkColors = {
  page: '#0F0F14',
  sheet: '#1A1A24',
  well: '#13131A',
  raised: '#252535',
  brandWash: '#25205A',
  goodWash: '#1A2A1A',
  badWash: '#2A1A1A',
  warnWash: '#2A1A0A',
  ink: '#F5F5FA',
  inkSoft: '#B8B8D0',
  inkMuted: '#9A9AB8',
  brandInk: '#A09BFF',
  goodInk: '#5FC463',
  badInk: '#FF7B72',
  warnInk: '#FFA726',
  chemPhys: '#5CB3F5',
  cars: '#E6C34A',
  bioBiochem: '#2FD0B0',
  psychSoc: '#FF85AE',
  chemPhysWash: '#16283A',
  carsWash: '#2B2614',
  bioBiochemWash: '#112B2A',
  psychSocWash: '#331B28',
  brandFill: '#655BF7',
  brandPressed: '#574EE0',
  dangerFill: '#D3352B',
  /** Text on a fill. */
  onFill: '#FFFFFF',
  /** Text on a disc painted with one of the inks. */
  onSolid: '#0F0F14',
  /** The edge of an input or a choice. */
  outline: '#74748F',
  /** A decorative edge. */
  hairline: '#2A2A3C',
  scrim: 'rgba(0, 0, 0, 0.68)',
  glow: 'rgba(101, 91, 247, 0.5)',
};

export type ColorName = keyof typeof darkColors;
export type Colors = Record<ColorName, string>;

export const lightColors: Colors = {
  page: '#F6F5FB',
  sheet: '#FFFFFF',
  well: '#F0EFF7',
  raised: '#E9E8F3',
  brandWash: '#E8E6FF',
  goodWash: '#E3F4E5',
  badWash: '#FDE8E6',
  warnWash: '#FFF0D9',
  ink: '#16161F',
  inkSoft: '#45455E',
  inkMuted: '#5E5E7A',
  brandInk: '#4F46D6',
  goodInk: '#1D6B27',
  badInk: '#B3261E',
  warnInk: '#8A4B00',
  chemPhys: '#0F5FA6',
  cars: '#755C00',
  bioBiochem: '#00695C',
  psychSoc: '#AD2360',
  chemPhysWash: '#E1F0FD',
  carsWash: '#FAF3D1',
  bioBiochemWash: '#DBF5EF',
  psychSocWash: '#FDE6EF',
  brandFill: '#5A50E8',
  brandPressed: '#4A43CC',
  dangerFill: '#C62828',
  onFill: '#FFFFFF',
  onSolid: '#FFFFFF',
  outline: '#7D7D96',
  hairline: '#DDDCEA',
  scrim: 'rgba(22, 22, 31, 0.45)',
  glow: 'rgba(90, 80, 232, 0.4)',
};

/** The same in both themes, always under `highlightInk`. */
export const highlighters = {
  yellow: '#FFE066',
  green: '#8FE3A0',
  blue: '#9CCFFF',
  pink: '#FFADD0',
} as const;

export const highlightInk = '#16161F';
