import { MathJaxMhchemFontExtension } from '@mathjax/mathjax-mhchem-font-extension/js/svg.js';
import { MathJaxNewcmFont } from '@mathjax/mathjax-newcm-font/js/svg.js';
import type { LiteElement } from '@mathjax/src/js/adaptors/lite/Element.js';
import { liteAdaptor } from '@mathjax/src/js/adaptors/liteAdaptor.js';
import type { MmlNode } from '@mathjax/src/js/core/MmlTree/MmlNode.js';
import { RegisterHTMLHandler } from '@mathjax/src/js/handlers/html.js';
import { TeX } from '@mathjax/src/js/input/tex.js';
import '@mathjax/src/js/input/tex/ams/AmsConfiguration.js';
import '@mathjax/src/js/input/tex/base/BaseConfiguration.js';
import '@mathjax/src/js/input/tex/boldsymbol/BoldsymbolConfiguration.js';
import '@mathjax/src/js/input/tex/cancel/CancelConfiguration.js';
import '@mathjax/src/js/input/tex/gensymb/GensymbConfiguration.js';
import '@mathjax/src/js/input/tex/mhchem/MhchemConfiguration.js';
import '@mathjax/src/js/input/tex/textmacros/TextMacrosConfiguration.js';
import { mathjax } from '@mathjax/src/js/mathjax.js';
import { SVG } from '@mathjax/src/js/output/svg.js';
import type { Formula, FormulaSource } from '@stemlark/domain/richText/formula';
import { toPieces } from './pieces';
import { speak } from './speech';
import { toUnicode } from './unicode';

const MAX_TEX_LENGTH = 1000;
/** These emit links, change later formulas, or can take seconds. */
const REFUSED = /\\(mmlToken|DeclareMathOperator|label|tag|ref|eqref)(?![a-zA-Z])|align(ed)?at/;

mathjax.asyncLoad = (name: string) => import(name);
RegisterHTMLHandler(liteAdaptor());

const input = new TeX({
  packages: ['base', 'ams', 'mhchem', 'cancel', 'boldsymbol', 'textmacros', 'gensymb'],
  formatError: (_: unknown, error: { message: string }) => {
    throw new Error(error.message);
  },
});

// \ce{} wraps its equation in one atom, inside which no line can break.
input.postFilters.add(() => {
  let node = input.parseOptions.root;
  while (node.childNodes.length === 1 && node.kind !== 'TeXAtom') {
    if (!['math', 'inferredMrow', 'mstyle'].includes(node.kind)) return;
    node = node.childNodes[0] as MmlNode;
  }
  if (node.kind === 'TeXAtom') node.parent.setChildren(node.childNodes[0]?.childNodes ?? []);
});

const output = new SVG({
  fontCache: 'none',
  fontData: MathJaxNewcmFont,
  linebreaks: { inline: true },
});
output.addExtension(MathJaxMhchemFontExtension);
const document = mathjax.document('', { InputJax: input, OutputJax: output });

/** TeX would read "50% of x" as "50" and a comment, and drop a line break outside an environment. */
function asIntended(tex: string): string {
  const escaped = tex.replace(/\\.|%/gs, (match) => (match === '%' ? '\\%' : match));
  const hasLooseBreak = tex.includes('\\\\') && !tex.includes('\\begin');
  return hasLooseBreak ? `\\begin{gathered}${escaped}\\end{gathered}` : escaped;
}

/** Throws an error that an editor can act on. One call at a time. */
export async function typesetFormula({ tex, display }: FormulaSource): Promise<Formula> {
  if (tex.length > MAX_TEX_LENGTH) {
    throw new Error(`A formula can have at most ${MAX_TEX_LENGTH} characters`);
  }
  const refused = REFUSED.exec(tex);
  if (refused) throw new Error(`${refused[0]} is not supported`);

  const source = asIntended(tex);
  // MathJax offers line breaks only in inline mode, so display formulas borrow just the style.
  const drawing = await document.convertPromise(display ? `\\displaystyle ${source}` : source, {
    display: false,
  });
  const tree = input.parseOptions.root;
  const pieces = toPieces(drawing as LiteElement);
  const text = display ? null : toUnicode(tree);
  const label = speak(tree);
  return text ? { label, text } : { label, pieces };
}
