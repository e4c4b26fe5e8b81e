/** A row of a sheet or an object of a JSON file, sorted into fields but not yet interpreted. */
import { bareName } from '../labels';
import type { ReadOptions } from '../options';
import { quoted, someOf, type Place } from '../problems';
import { splitChoices } from './choiceList';
import type { Columns, Field } from './columns';

export interface Choice {
  text: string;
  /** What the file calls it, by which a key may refer to it. */
  label?: string;
  /** The file flags this choice itself as right. */
  marked?: boolean;
  note?: string;
  image?: string;
}

export interface OutsideRecord {
  place: Place;
  fields: Partial<Record<Field, string>>;
  choices: Choice[];
  /** What further key columns say, such as the answer's text beside its letter. */
  otherKeys: string[];
  columnNames: readonly string[];
  /** The columns in which it has something that no field takes. */
  unread: string[];
}

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

const TEXT_NAMES = [
  'text',
  'content',
  'body',
  'paragraphs',
  'optiontext',
  'choicetext',
  'answertext',
  'option',
  'choice',
  'answer',
  'value',
];

/** What people and programs write where a question has no passage or image. */
const PLACEHOLDER = /^(n\/?a|none|null|nan|no|false|discrete|[-–—]+)$/i;
const ATTACHMENT = /^(passage|passageId|\w*image)$/i;
const PASSAGE_NAME = /^(passage )?[\w.:-]{1,40}$/i;

function property(value: Record<string, unknown>, names: readonly string[]): unknown {
  const byName = new Map(Object.entries(value).map(([name, inner]) => [bareName(name), inner]));
  return names.map((name) => byName.get(name)).find((inner) => inner !== undefined);
}

function textOf(value: unknown): string {
  if (Array.isArray(value)) return value.map(textOf).join('\n');
  if (isObject(value)) return textOf(property(value, TEXT_NAMES));
  return String((value as string | number | boolean | null | undefined) ?? '').trim();
}

/** An explanation may come in named parts, such as one for each choice. */
function partsOf(value: unknown): string {
  if (!isObject(value)) return textOf(value);
  const parts = Object.entries(value).map(
    ([name, part]) => (TEXT_NAMES.includes(name) ? '' : `${name}: `) + partsOf(part),
  );
  return parts.join('\n\n');
}

function choiceOf(value: unknown, label?: string): Choice {
  if (!isObject(value)) return { text: textOf(value), label };
  return {
    text: textOf(value) || textOf(value.label),
    label: label ?? textOf(property(value, ['key', 'letter', 'label', 'id'])),
    marked: /^(true|1|yes)$/i.test(textOf(property(value, ['correct', 'iscorrect', 'isanswer']))),
    note: textOf(property(value, ['explanation', 'rationale', 'feedback'])),
    image: textOf(property(value, ['image', 'imageurl', 'img'])),
  };
}

function listedChoices(value: unknown, key = ''): Choice[] {
  if (Array.isArray(value)) return value.map((item) => choiceOf(item));
  if (!isObject(value)) return textOf(value) ? listedChoices(splitChoices(textOf(value), key)) : [];
  const { text, label } = value;
  if (Array.isArray(text) && Array.isArray(label))
    return text.map((item, at) => choiceOf(item, textOf(label[at])));
  return Object.entries(value).map(([name, item]) => choiceOf(item, name));
}

function choicesOf(
  values: readonly unknown[],
  { names, fields, choices, notes, distractors }: Columns,
): Choice[] {
  const at = (column: number | undefined): unknown => values[column ?? -1];
  const wrong = [
    ...listedChoices(at(fields.distractors)),
    ...distractors.map((column) => choiceOf(at(column))),
  ];
  const listed = listedChoices(at(fields.choices), textOf(at(fields.key)));
  if (wrong.length > 0 && listed.length === 0 && choices.length < 2) {
    // The file gives no order, and the right answer first would give every key away.
    return [
      { text: textOf(at(fields.key)), marked: true },
      ...wrong.filter(({ text }) => text),
    ].sort((a, b) => a.text.localeCompare(b.text, 'en', { numeric: true }));
  }
  if (listed.every(({ label }) => /^[a-z]$/i.test(label ?? ''))) {
    listed.sort((a, b) => String(a.label).localeCompare(String(b.label), 'en'));
  }
  // A column headed by a bare number says nothing about how the keys count.
  const inColumns = choices.map((column) =>
    choiceOf(at(column), names[column ?? -1]?.replace(/^\s*\d\s*$/, '')),
  );
  const all = listed.length > 0 ? listed : inColumns;
  for (const [index, choice] of all.entries()) choice.note ||= textOf(at(notes[index]));
  return all.slice(0, all.findLastIndex(({ text }) => text) + 1);
}

function fieldsOf(values: readonly unknown[], columns: Columns): OutsideRecord['fields'] {
  const texts = Object.entries(columns.fields).map(
    ([field, column]) =>
      [field, (field === 'explanation' ? partsOf : textOf)(values[column])] as const,
  );
  const fields: OutsideRecord['fields'] = Object.fromEntries(
    texts.filter(([field, text]) => text && !(ATTACHMENT.test(field) && PLACEHOLDER.test(text))),
  );
  if (fields.passageId || !PASSAGE_NAME.test(fields.passage ?? '')) return fields;
  const { passage, ...rest } = fields;
  return { passageId: passage, ...rest };
}

export function toRecord(
  place: Place,
  values: readonly unknown[],
  columns: Columns,
): OutsideRecord {
  const shapeless = Object.entries(columns.fields).flatMap(([field, column]) =>
    ATTACHMENT.test(field) &&
    [values[column]].flat().some(isObject) &&
    !textOf(values[column]).trim()
      ? column
      : [],
  );
  return {
    place,
    fields: fieldsOf(values, columns),
    choices: choicesOf(values, columns),
    otherKeys: columns.otherKeys.map((column) => textOf(values[column])),
    columnNames: columns.names,
    unread: [...columns.unread, ...shapeless]
      .filter((column) => values[column])
      .map((column) => columns.names[column] || `column ${column + 1}`),
  };
}

/** Columns that nothing reads, and names in --map that match no column. */
export function columnWarnings(
  records: readonly OutsideRecord[],
  map: ReadOptions['map'] = [],
): string[] {
  const unread = [...new Set(records.flatMap((record) => record.unread))].map(quoted);
  const present = [...new Set(records.map((record) => record.columnNames))].flat().map(bareName);
  const warnings = map
    .filter(([, column]) => !present.includes(bareName(column)))
    .map(
      ([field, column]) =>
        `There is no column ${quoted(column)} for --map ${field}. Check its spelling.`,
    );
  if (unread.length > 0)
    warnings.push(`Not imported: ${someOf(unread, 12)}. To use one, pass --map FIELD=COLUMN.`);
  return warnings;
}
