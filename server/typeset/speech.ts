/**
 * A literal reading of a formula for screen readers. MathJax's speech engine guesses at meaning,
 * and reads the C of C₆H₁₂O₆ as "Celsius".
 */
import type { AbstractMmlTokenNode, MmlNode } from '@mathjax/src/js/core/MmlTree/MmlNode.js';

/** Each phrase with the symbols that it reads. The private-use ones are mhchem's arrows. */
const PHRASES: Record<string, string> = {
  equals: '=',
  plus: '+',
  minus: '−',
  times: '×⋅·∗',
  'divided by': '÷',
  over: '/',
  'plus or minus': '±',
  'is about': '≈∼',
  'is not equal to': '≠',
  'is less than': '<',
  'is greater than': '>',
  'is much less than': '≪',
  'is much greater than': '≫',
  'is at most': '≤',
  'is at least': '≥',
  'is proportional to': '∝',
  so: '⇒⟹',
  yields: '→⟶\uE429\uE42D',
  'comes from': '←⟵\uE428\uE42C',
  'interconverts with': '↔⟷\uE42A\uE42B\uE42E',
  'is in equilibrium with': '⇌\uE408\uE409\uE40A',
  degrees: '∘°',
  prime: '′',
  percent: '%',
  infinity: '∞',
};
const POWERS: Record<string, string> = { 2: 'squared', 3: 'cubed' };

function speakSymbol(symbol: string): string {
  const phrase = Object.keys(PHRASES).find((words) => PHRASES[words]?.includes(symbol));
  return phrase ? ` ${phrase} ` : symbol.replace(/\p{C}/u, ' ');
}

function speakRaised(words: string): string {
  const isChargeOrMark = /^(\d+ )?(plus|minus)$|^(degrees|prime)/.test(words);
  return isChargeOrMark ? words : (POWERS[words] ?? `to the ${words}`);
}

function speakNode(node: MmlNode): string {
  if (node.isToken) return [...(node as AbstractMmlTokenNode).getText()].map(speakSymbol).join('');
  const parts = node.childNodes.map((child) => (child ? speak(child) : ''));
  const [first = '', second = '', third = ''] = parts;
  switch (node.kind) {
    case 'mphantom':
      return '';
    case 'mfrac':
      return `${first}${second}`.includes(' ')
        ? `the fraction ${first} over ${second}, end fraction,`
        : `${first} over ${second}`;
    case 'msqrt':
      return `the square root of ${first}${first.includes(' ') ? ', end root,' : ''}`;
    case 'mroot':
      return `root ${second} of ${first}, end root,`;
    case 'msub':
      return first ? `${first} sub ${second}` : second;
    case 'msup':
      return `${first} ${speakRaised(second)}`;
    case 'msubsup':
      return first ? `${first} sub ${second} ${speakRaised(third)}` : `${third} ${second}`;
    case 'mover':
    case 'munder':
    case 'munderover':
    case 'mtable':
      return `${parts.filter(Boolean).join(', ')},`;
    default:
      return node.childNodes.map(speakNode).join(' ');
  }
}

export function speak(tree: MmlNode): string {
  return speakNode(tree)
    .replace(/\s+/g, ' ')
    .replace(/^ |[ ,]+$/g, '');
}
