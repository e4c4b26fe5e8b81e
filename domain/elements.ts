/** The periodic table, with masses as coarse as the exam's. Parentheses mark a long-lived isotope. */

export interface ChemicalElement {
  number: number;
  symbol: string;
  name: string;
  mass: string;
}

const IN_ORDER = `
H Hydrogen 1.0, He Helium 4.0, Li Lithium 6.9, Be Beryllium 9.0, B Boron 10.8, C Carbon 12.0,
N Nitrogen 14.0, O Oxygen 16.0, F Fluorine 19.0, Ne Neon 20.2, Na Sodium 23.0, Mg Magnesium 24.3,
Al Aluminum 27.0, Si Silicon 28.1, P Phosphorus 31.0, S Sulfur 32.1, Cl Chlorine 35.5,
Ar Argon 39.9, K Potassium 39.1, Ca Calcium 40.1, Sc Scandium 45.0, Ti Titanium 47.9,
V Vanadium 50.9, Cr Chromium 52.0, Mn Manganese 54.9, Fe Iron 55.8, Co Cobalt 58.9, Ni Nickel 58.7,
Cu Copper 63.5, Zn Zinc 65.4, Ga Gallium 69.7, Ge Germanium 72.6, As Arsenic 74.9, Se Selenium 79.0,
Br Bromine 79.9, Kr Krypton 83.8, Rb Rubidium 85.5, Sr Strontium 87.6, Y Yttrium 88.9,
Zr Zirconium 91.2, Nb Niobium 92.9, Mo Molybdenum 95.9, Tc Technetium (98), Ru Ruthenium 101.1,
Rh Rhodium 102.9, Pd Palladium 106.4, Ag Silver 107.9, Cd Cadmium 112.4, In Indium 114.8,
Sn Tin 118.7, Sb Antimony 121.8, Te Tellurium 127.6, I Iodine 126.9, Xe Xenon 131.3,
Cs Cesium 132.9, Ba Barium 137.3, La Lanthanum 138.9, Ce Cerium 140.1, Pr Praseodymium 140.9,
Nd Neodymium 144.2, Pm Promethium (145), Sm Samarium 150.4, Eu Europium 152.0, Gd Gadolinium 157.2,
Tb Terbium 158.9, Dy Dysprosium 162.5, Ho Holmium 164.9, Er Erbium 167.3, Tm Thulium 168.9,
Yb Ytterbium 173.0, Lu Lutetium 175.0, Hf Hafnium 178.5, Ta Tantalum 180.9, W Tungsten 183.8,
Re Rhenium 186.2, Os Osmium 190.2, Ir Iridium 192.2, Pt Platinum 195.1, Au Gold 197.0,
Hg Mercury 200.6, Tl Thallium 204.4, Pb Lead 207.2, Bi Bismuth 209.0, Po Polonium (209),
At Astatine (210), Rn Radon (222), Fr Francium (223), Ra Radium (226), Ac Actinium (227),
Th Thorium 232.0, Pa Protactinium 231.0, U Uranium 238.0, Np Neptunium (237), Pu Plutonium (244),
Am Americium (243), Cm Curium (247), Bk Berkelium (247), Cf Californium (251), Es Einsteinium (252),
Fm Fermium (257), Md Mendelevium (258), No Nobelium (259), Lr Lawrencium (266),
Rf Rutherfordium (267), Db Dubnium (268), Sg Seaborgium (269), Bh Bohrium (270), Hs Hassium (269),
Mt Meitnerium (278), Ds Darmstadtium (281), Rg Roentgenium (282), Cn Copernicium (285),
Nh Nihonium (286), Fl Flerovium (289), Mc Moscovium (290), Lv Livermorium (293),
Ts Tennessine (294), Og Oganesson (294)`;

const ELEMENTS = IN_ORDER.split(',').map((entry, index): ChemicalElement => {
  const [symbol = '', name = '', mass = ''] = entry.trim().split(' ');
  return { number: index + 1, symbol, name, mass };
});

const span = (first: number, last: number): ChemicalElement[] => ELEMENTS.slice(first - 1, last);
const gap = (columns: number): null[] => new Array<null>(columns).fill(null);

export type TableRow = readonly (ChemicalElement | null)[];

/** Seven rows of eighteen groups. */
export const PERIODS: readonly TableRow[] = [
  [...span(1, 1), ...gap(16), ...span(2, 2)],
  [...span(3, 4), ...gap(10), ...span(5, 10)],
  [...span(11, 12), ...gap(10), ...span(13, 18)],
  span(19, 36),
  span(37, 54),
  [...span(55, 57), ...span(72, 86)],
  [...span(87, 89), ...span(104, 118)],
];

/** The two rows printed below the table, which follow lanthanum and actinium. */
export const INNER_SERIES: readonly TableRow[] = [
  [...gap(3), ...span(58, 71), ...gap(1)],
  [...gap(3), ...span(90, 103), ...gap(1)],
];
