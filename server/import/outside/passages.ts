/** Gathers a file's passages, whether each row repeats one or names it by id. */
import { sha256, type DraftPassage } from '../drafts';
import { comparable } from '../likeness';
import type { ReadOptions } from '../options';
import { InputError, quoted, type ProblemLog } from '../problems';
import { ID } from '../validate';
import { TextReader } from './markup';
import type { OutsideRecord } from './record';

const HASH_LENGTH = 12;

/** Every sheet has a row 1, so a bare number can't identify a record in the whole bank. */
export function identify(
  written: string | undefined,
  reader: TextReader,
  prefix: string,
  hash: string,
): { id: string; hasOwnId: boolean } {
  if (!written || (!reader.isExported && /^#?[\d.,]+\)?$/.test(written)))
    return { id: `${prefix}-${hash.slice(0, HASH_LENGTH)}`, hasOwnId: false };
  // Another system's id may be too long, or hold other characters. Its hash identifies as well.
  const id = written.replace(/[\s/]+/g, '-');
  return { id: ID.test(id) ? id : `${prefix}-${sha256(id).slice(0, HASH_LENGTH)}`, hasOwnId: true };
}

export function gatherPassages(
  records: readonly OutsideRecord[],
  options: ReadOptions,
  log: ProblemLog,
): Map<OutsideRecord, DraftPassage> {
  const byId = new Map<string, DraftPassage>();
  const byText = new Map<string, DraftPassage>();
  const wording = new Map<DraftPassage, string>();

  function passageOf(record: OutsideRecord, text: string): DraftPassage {
    const { passageId, passageImage, passageFigureData } = record.fields;
    const words = comparable(text);
    const known = passageId ? byId.get(passageId) : byText.get(words);
    if (known && wording.get(known) !== words) {
      throw new InputError(
        `Passage ${quoted(passageId ?? '')} has other words in ${known.place.record}. Make them the same, or write it on one row only.`,
      );
    }
    if (known) return known;

    const reader = new TextReader(record, options.markup, passageFigureData);
    const body = reader.read(text, passageImage);
    const passage = {
      ...identify(passageId, reader, 'p', sha256(words)),
      place: { ...record.place },
      section: null,
      figures: reader.figures,
      body,
    };
    if (passageId) byId.set(passageId, passage);
    byText.set(words, passage);
    wording.set(passage, words);
    return passage;
  }

  const passages = new Map<OutsideRecord, DraftPassage>();
  for (const record of records) {
    try {
      if (record.fields.passage) passages.set(record, passageOf(record, record.fields.passage));
    } catch (error) {
      log.caught(record.place, error);
    }
  }
  for (const record of records) {
    const { passage: text, passageId } = record.fields;
    if (text || !passageId) continue;
    const passage = byId.get(passageId);
    if (passage) passages.set(record, passage);
    else
      log.error(
        record.place,
        `The text of passage ${quoted(passageId)} is not in this file. Add it in a Passage column.`,
      );
  }
  return passages;
}
