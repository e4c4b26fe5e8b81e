/** Chemical species and plain quantities read better as text, in the reading font. */
import type { AbstractMmlTokenNode, MmlNode } from '@mathjax/src/js/core/MmlTree/MmlNode.js';

const PLAIN = '0123456789+−()';
const RAISED = '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁽⁾';
const LOWERED = '₀₁₂₃₄₅₆₇₈₉₊₋₍₎';
const SPACE = '\u00A0';
/** Marks a part that only a drawing can show. */
const DRAWN = '\uFFFD';
/** Short enough not to wrap, in characters that Inter has, and not led by an isotope's numbers. */
const WRITABLE = new RegExp(
  `^(?![${RAISED}${LOWERED}])[\\w${SPACE}${RAISED}${LOWERED}α-ωΑ-Ωµ°Å%.,/()[\\]+−×±=<>≈≤≥]{1,20}$`,
);

function shifted(node: MmlNode | undefined, forms: string): string {
  const text = node ? write(node) : '';
  if (text === '∘' && forms === RAISED) return '°';
  return [...text].map((character) => forms[PLAIN.indexOf(character)] ?? DRAWN).join('');
}

function writeToken(token: AbstractMmlTokenNode): string {
  const text = token.getText().replace(/\s/g, SPACE);
  // A variable is italic, and would look unlike itself in the drawn formulas around it.
  if (token.attributes.get('mathvariant') !== 'normal') return DRAWN;
  const siblings = token.parent.childNodes;
  const isBetween = token !== siblings[0] && token !== siblings.at(-1);
  return token.kind === 'mo' && isBetween && '+−×±=<>≈≤≥'.includes(text)
    ? SPACE + text + SPACE
    : text;
}

function write(node: MmlNode): string {
  const [base, first, second] = node.childNodes;
  if (node.kind === 'mspace')
    return parseFloat(String(node.attributes.get('width'))) > 0 ? SPACE : DRAWN;
  if (node.isToken) return writeToken(node as AbstractMmlTokenNode);
  if (!base) return '';
  switch (node.kind) {
    case 'mphantom':
      return '';
    case 'msub':
      return write(base) + shifted(first, LOWERED);
    case 'msup':
      return write(base) + shifted(first, RAISED);
    case 'msubsup':
      return write(base) + shifted(first, LOWERED) + shifted(second, RAISED);
    case 'mpadded':
      return node.attributes.hasExplicit('lspace') ? DRAWN : write(base);
    case 'math':
    case 'mrow':
    case 'inferredMrow':
    case 'mstyle':
    case 'TeXAtom':
      return node.childNodes.map(write).join('');
    default:
      return DRAWN;
  }
}

export function toUnicode(tree: MmlNode): string | null {
  const text = write(tree).replace(/\s+/g, SPACE).trim();
  return WRITABLE.test(text) ? text : null;
}
