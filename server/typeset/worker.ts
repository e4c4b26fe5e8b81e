/** The typesetter's child process: one formula in, one reply out. */
import type { Formula, FormulaSource } from '@stemlark/domain/richText/formula';
import { typesetFormula } from './mathjax';

export type WorkerReply = { formula: Formula } | { error: string };

async function answer(source: FormulaSource): Promise<WorkerReply> {
  try {
    return { formula: await typesetFormula(source) };
  } catch (error) {
    return { error: error instanceof Error ? error.message : String(error) };
  }
}

// The first formula loads fonts and speech rules, which must not count against a caller's time.
await typesetFormula({ tex: String.raw`\ce{A <=> B}`, display: true });

process.on('message', (source: FormulaSource) => {
  void answer(source).then((reply) => process.send?.(reply));
});
process.send?.('ready');
