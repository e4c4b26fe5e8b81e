import type { MathTable } from '@stemlark/domain/richText/formula';
import { createTypesetter } from '../typeset/typesetter';
import { textsOf, type Draft, type ReportProgress } from './drafts';
import { quoted, type ProblemLog } from './problems';

const MAY_HOLD_TEX = /\$|\\[([]/;

/** Typesets the drafts' formulas. A draft without any has no entry. */
export async function typesetDrafts(
  drafts: readonly Draft[],
  log: ProblemLog,
  onProgress?: ReportProgress,
): Promise<Map<Draft, MathTable>> {
  const withTex = drafts.filter((draft) => textsOf(draft).some((text) => MAY_HOLD_TEX.test(text)));
  const tables = new Map<Draft, MathTable>();
  const typesetter = createTypesetter();
  try {
    for (const draft of withTex) {
      const { math, errors } = await typesetter.typeset(textsOf(draft));
      for (const { tex, message } of errors)
        log.error(draft.place, `The formula ${quoted(tex)} cannot be typeset: ${message}.`);
      tables.set(draft, math);
      onProgress?.({ step: 'Typesetting formulas', done: tables.size, total: withTex.length });
    }
  } finally {
    typesetter.close();
  }
  return tables;
}
