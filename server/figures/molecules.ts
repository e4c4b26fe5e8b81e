import loadRdkit from '@rdkit/rdkit';
import type { Palette } from './palette';
import { PHONE_WIDTH, type Molecule } from './source';
import { escapeXml, svgDocument, textWidth } from './text';

const rdkit = await loadRdkit();
rdkit.prefer_coordgen(true);
rdkit.disable_logging();

/** Asks RDKit for a canvas that fits the molecule. */
const NATURAL_SIZE = -1;
const MIN_PAIRED_SCALE = 0.8;
const GAP = 10;
const LABEL_SIZE = 12;
const LABEL_LINE = 16;

interface Structure {
  width: number;
  height: number;
  paths: string;
}

function channels(color: string): number[] {
  return [...Buffer.from(color.slice(1), 'hex')].map((channel) => channel / 255);
}

function drawStructure(smiles: string, palette: Palette): Structure {
  const molecule = rdkit.get_mol(smiles);
  if (!molecule) throw new Error(`"${smiles}" is not a valid SMILES string.`);
  const { ink, blue, red, green, orange, violet } = palette;
  const byAtomicNumber = {
    '-1': ink,
    0: ink,
    1: ink,
    6: ink,
    7: blue,
    8: red,
    9: green,
    15: violet,
    16: orange,
    17: green,
    35: orange,
    53: violet,
  };
  const svg = molecule.get_svg_with_highlights(
    JSON.stringify({
      width: NATURAL_SIZE,
      height: NATURAL_SIZE,
      scalingFactor: 28,
      fixedFontSize: 14,
      bondLineWidth: 1.5,
      padding: 0.03,
      // Keeps a charge from merging with the bond beside it.
      additionalAtomLabelPadding: 0.09,
      clearBackground: false,
      atomColourPalette: Object.fromEntries(
        Object.entries(byAtomicNumber).map(([atom, color]) => [atom, channels(color)]),
      ),
    }),
  );
  molecule.delete();

  const [, width, height, paths = ''] = /viewBox='0 0 (\d+) (\d+)'>(.*)<\/svg>/s.exec(svg) ?? [];
  // RDKit's letters are thin enough for a minus sign to vanish, so they get an outline.
  const bolder = paths.replace(/ fill=('#\w+')/g, "$& stroke=$1 stroke-width='0.45'");
  return { width: Number(width), height: Number(height), paths: bolder };
}

function shrink({ width, height, paths }: Structure, room: number): Structure {
  const scale = Math.min(1, room / width);
  return {
    width: width * scale,
    height: height * scale,
    paths: `<g transform="scale(${scale})">${paths}</g>`,
  };
}

function wrap(label: string, width: number): string[] {
  const lines: string[] = [];
  for (const word of label.split(/\s+/).filter(Boolean)) {
    const fits = lines.length > 0 && textWidth(`${lines.at(-1)} ${word}`, LABEL_SIZE) <= width;
    lines.push(fits ? `${lines.pop()} ${word}` : word);
  }
  return lines;
}

/** Draws molecules two to a row, or one if they are wide, each over its label. */
export function moleculesSvg(molecules: readonly Molecule[], palette: Palette): string {
  const structures = molecules.map(({ smiles, label = '' }) => ({
    ...drawStructure(smiles, palette),
    label,
  }));
  const canPair = structures.every(
    ({ width }) => width * MIN_PAIRED_SCALE <= PHONE_WIDTH / 2 - GAP,
  );
  const columns = canPair ? Math.min(2, molecules.length) : 1;
  const room = PHONE_WIDTH / columns - GAP;
  const cells = structures.map((each) => ({
    ...shrink(each, room),
    lines: wrap(each.label, room),
  }));
  const widths = cells.flatMap((cell) => [
    cell.width,
    ...cell.lines.map((line) => textWidth(line, LABEL_SIZE)),
  ]);
  const width = columns > 1 ? PHONE_WIDTH : Math.ceil(Math.max(...widths) + GAP);

  const parts: string[] = [];
  let top = GAP / 2;
  for (let first = 0; first < cells.length; first += columns) {
    const row = cells.slice(first, first + columns);
    const height = Math.max(...row.map((cell) => cell.height));
    for (const [column, cell] of row.entries()) {
      const center = (width * (column + 0.5)) / row.length;
      const labels = cell.lines.map(
        (line, index) =>
          `<text x="${center}" y="${top + height + LABEL_LINE * (index + 1)}" font-size="${LABEL_SIZE}" text-anchor="middle">${escapeXml(line)}</text>`,
      );
      parts.push(
        `<g transform="translate(${center - cell.width / 2} ${top + (height - cell.height) / 2})">${cell.paths}</g>`,
        ...labels,
      );
    }
    top += height + LABEL_LINE * Math.max(...row.map((cell) => cell.lines.length)) + GAP * 1.5;
  }
  return svgDocument(width, Math.ceil(top - GAP), parts.join(''));
}
