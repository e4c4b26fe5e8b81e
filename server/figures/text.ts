/** Helpers for the labels in generated SVG. */

const ADVANCES: [RegExp, number][] = [
  [/[ iIjl.,:;'|!]/, 0.28],
  [/[ftr()[\]/\u00B2\u00B3\u00B9\u2070-\u209C]/, 0.4],
  [/[mwMW%→←⇌]/, 0.92],
  [/[A-Z]/, 0.69],
  [/[a-z]/, 0.59],
];
const OTHER_ADVANCE = 0.63;

/** About how wide a label is in Inter. */
export function textWidth(text: string, fontSize: number): number {
  const ems = [...text].map(
    (character) => ADVANCES.find(([kind]) => kind.test(character))?.[1] ?? OTHER_ADVANCE,
  );
  return Math.ceil(fontSize * ems.reduce((sum, em) => sum + em, 0));
}

export function escapeXml(text: string): string {
  return text.replace(/[<>&"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

export function svgDocument(width: number, height: number, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">${content}</svg>`;
}
