/** Reads answer keys. How they are spelled is decided once for a whole file, and never guessed. */
import { CHOICE_LETTERS } from '@stemlark/domain/blueprint';
import { bareName } from '../labels';
import { evenSpaces } from '../likeness';
import { KEY_SPELLINGS, type KeySpelling } from '../options';
import { InputError, quoted } from '../problems';
import type { Choice, OutsideRecord } from './record';

const LETTER = /^(?:(?:option|choice|answer|ans)[\s_.:-]*)?[([]?([a-j])[.):\]]?$/i;
const PREFIXED = /^(?:\(([a-j])\)|([a-j])(?: ?[.):．）：、]| [-–] ))\s*(\S.*)$/is;
/** A sign makes a key a text rather than a label: "B+" is not choice B, nor "-1" choice 1. */
const SIGNED = /^[-−.]|[-−]$|[^\p{L}\p{Nd}\s_.:()[\]-]/u;
const NUMBER = /^(\d+)(?:\.0+)?$/;
const SEVERAL = /^(?:[a-e\d](?:(?:[,;|/&+\s]|and|or)+[a-e\d])+|[a-e]{2,5})$/i;

function letterIndex(letter: string): number {
  return letter.toLowerCase().charCodeAt(0) - 'a'.charCodeAt(0);
}

function splitPrefix(text: string): { index: number; rest: string } | null {
  const [, enclosed, open, rest] = PREFIXED.exec(text) ?? [];
  return rest ? { index: letterIndex(enclosed ?? open ?? ''), rest } : null;
}

/** The choices' texts. Letters go only when they run from A, so that "C. elegans" survives. */
export function choiceTexts(choices: readonly Choice[]): string[] {
  const split = choices.map(({ text }) => splitPrefix(text));
  const lettered = split.every((prefix, index) => prefix?.index === index);
  return choices.map(({ text }, index) => (lettered ? (split[index]?.rest ?? text) : text));
}

function indexesWhere<Item>(
  items: readonly Item[],
  matches: (item: Item, index: number) => boolean,
): number[] {
  return items.flatMap((item, index) => (matches(item, index) ? index : []));
}

function byLetter(key: string, choices: readonly Choice[]): number[] {
  const name = SIGNED.test(key) ? key : bareName(key);
  const labeled = indexesWhere(choices, ({ label }) => !!label && bareName(label) === name);
  const [, letter] = LETTER.exec(key) ?? [];
  return labeled.length > 0 || !letter
    ? labeled
    : indexesWhere(choices, (_, index) => index === letterIndex(letter));
}

function byText(key: string, choices: readonly Choice[]): number[] {
  const texts = choiceTexts(choices).map(evenSpaces);
  const prefix = splitPrefix(key);
  const tests = [
    (text: string): boolean => text === key,
    (text: string, index: number): boolean => prefix?.index === index && prefix.rest === text,
    (text: string): boolean => text.toLowerCase() === key.toLowerCase(),
  ];
  return tests.map((test) => indexesWhere(texts, test)).find((found) => found.length > 0) ?? [];
}

function byNumber(first: number): typeof byText {
  return (key, choices) =>
    indexesWhere(choices, (_, index) => index + first === Number(NUMBER.exec(key)?.[1]));
}

const READERS: Record<KeySpelling, typeof byText> = {
  letter: byLetter,
  text: byText,
  '0-based': byNumber(0),
  '1-based': byNumber(1),
};

function matchesOf({ fields, choices }: OutsideRecord, spelling: KeySpelling): number[] {
  return READERS[spelling](evenSpaces(fields.key ?? ''), choices);
}

/** The choices that a key could name under any spelling. */
function meaningsOf(key: string | undefined, choices: readonly Choice[]): number[] {
  return key
    ? KEY_SPELLINGS.flatMap((spelling) => READERS[spelling](evenSpaces(key), choices))
    : [];
}

/** Where a file has several key columns, passes over those that name no choice in any record. */
export function settleKeyColumn(records: readonly OutsideRecord[]): void {
  while (
    records.some(({ otherKeys }) => otherKeys.some(Boolean)) &&
    records.every(({ fields, choices }) => meaningsOf(fields.key, choices).length === 0)
  ) {
    for (const { fields, otherKeys } of records) fields.key = otherKeys.shift() ?? '';
  }
}

/** The spelling that fits the most keys. Stops where another fits as well and would give other keys. */
export function decideSpelling(records: readonly OutsideRecord[]): KeySpelling {
  const keyed = records.filter(
    ({ fields, choices }) => fields.key && !choices.some(({ marked }) => marked),
  );
  const readings = KEY_SPELLINGS.map((spelling) => {
    const keys = keyed.map((record) => matchesOf(record, spelling)[0]);
    return { spelling, keys, fits: keys.filter((key) => key !== undefined).length };
  });
  const best = readings.reduce((a, b) => (b.fits > a.fits ? b : a));
  const rivals = readings.filter(({ spelling, keys, fits }) => {
    if (fits === best.fits) return keys.some((key, index) => key !== best.keys[index]);
    // With both a 0 and a 4 among the keys, one of them is a slip, and counting can't say which.
    const bothCount = [spelling, best.spelling].every((name) => name.endsWith('-based'));
    return (
      bothCount && keys.some((key, index) => key !== undefined && best.keys[index] === undefined)
    );
  });
  // A few numbers among many unreadable keys are more likely to be texts than positions.
  const single = keyed.filter(
    ({ fields, choices }) => choices.length > 1 && !SEVERAL.test(fields.key ?? ''),
  );
  if (best.spelling.endsWith('-based') && best.fits * 2 < single.length) {
    throw new InputError(
      `Most keys name no choice. Say how they are written with --key ${KEY_SPELLINGS.join('|')}, or name their column with --map key=COLUMN.`,
    );
  }
  if (rivals.length === 0) return best.spelling;

  const names = [best, ...rivals].map(({ spelling }) => spelling);
  const example = keyed.find((_, index) => rivals[0]?.keys[index] !== best.keys[index]);
  throw new InputError(
    `The keys are ambiguous: ${quoted(example?.fields.key ?? '')} in ${example?.place.record} could be ${names.join(' or ')}. Say which with ${names.map((name) => `--key ${name}`).join(' or ')}.`,
  );
}

/** Where a record gives its key twice, such as by letter and by text, both must mean one choice. */
function assertAgreed({ fields, choices, otherKeys }: OutsideRecord, index: number): void {
  const isFlagged = choices.some(({ marked }) => marked);
  for (const key of isFlagged ? [fields.key ?? '', ...otherKeys] : otherKeys) {
    const meanings = meaningsOf(key, choices);
    if (meanings.length > 0 && !meanings.includes(index)) {
      throw new InputError(
        `Both choice ${CHOICE_LETTERS[index]} and ${quoted(key)} are given as right. Keep one, or name the key's column with --map key=COLUMN.`,
      );
    }
  }
}

export function readKey(record: OutsideRecord, spelling: KeySpelling): number {
  const { key } = record.fields;
  const marked = indexesWhere(record.choices, (choice) => !!choice.marked);
  const [index, another] = marked.length > 0 ? marked : matchesOf(record, spelling);
  if (another !== undefined || (index === undefined && SEVERAL.test(evenSpaces(key ?? '')))) {
    throw new InputError('Several choices are given as right. A question has exactly one key.');
  }
  if (index !== undefined) {
    assertAgreed(record, index);
    return index;
  }
  if (!key)
    throw new InputError(
      'There is no key. Fill in the correct answer, or name its column with --map key=COLUMN.',
    );
  throw new InputError(
    `The key ${quoted(key)} names no choice when read as ${spelling}, like the file's other keys. Correct it, or pass --key.`,
  );
}
