/** Finds the questions in JSON or JSON Lines, however they are wrapped. */
import { bareName } from '../labels';
import { LIMITS } from '../limits';
import type { ReadOptions } from '../options';
import { InputError, messageOf, type ProblemLog } from '../problems';
import { findColumns, hasChoices, type Columns } from './columns';
import { isObject, toRecord, type OutsideRecord } from './record';

type Fields = OutsideRecord['fields'];

/** What an object around questions calls the things that a row would call otherwise. */
const PASSAGE_NAMES = new Map([
  ['id', 'passageId'],
  ['body', 'passage'],
  ['text', 'passage'],
  ['content', 'passage'],
  ['image', 'passageImage'],
]);

function assertShallow(value: unknown, depth = 0): void {
  if (typeof value !== 'object' || value === null) return;
  if (depth >= LIMITS.nesting)
    throw new InputError(`The JSON nests deeper than the limit of ${LIMITS.nesting}.`);
  for (const inner of Object.values(value)) assertShallow(inner, depth + 1);
}

function tryParse(text: string): { value: unknown } | { fault: string } {
  try {
    return { value: JSON.parse(text) };
  } catch (error) {
    return { fault: `The JSON cannot be read: ${messageOf(error)}.` };
  }
}

class RecordFinder {
  private readonly layouts = new Map<string, Columns>();

  constructor(
    private readonly file: string,
    private readonly options: ReadOptions,
    private readonly log: ProblemLog,
  ) {}

  /** Among siblings, one that holds no question is reported unless none of them does. */
  inList(
    items: readonly (readonly [path: string, value: unknown])[],
    inherited: Fields,
  ): OutsideRecord[] {
    const found = items.map(([path, value]) => ({
      path,
      records: this.inValue(value, path, inherited),
    }));
    const records = found.flatMap((item) => item.records);
    for (const { path } of records.length > 0
      ? found.filter((item) => item.records.length === 0)
      : []) {
      this.log.error(
        { file: this.file, record: path },
        'It has no question with choices. Complete or remove it.',
      );
    }
    return records;
  }

  inValue(value: unknown, path: string, inherited: Fields): OutsideRecord[] {
    if (Array.isArray(value)) {
      return this.inList(
        value.map((item, index) => [`${path || 'record'} ${index + 1}`, item] as const),
        inherited,
      );
    }
    if (!isObject(value)) return [];
    const { question, ...rest } = value;
    const entries = Object.entries(isObject(question) ? { ...rest, ...question } : value);
    const names = entries.map(([name]) => name);
    const columns = this.columnsOf(names);
    const holdsQuestions = entries.some(
      ([name, inner]) => this.isQuestion(inner) || (name === 'questions' && Array.isArray(inner)),
    );
    const [stemName, stem] = entries[columns.fields.stem ?? -1] ?? [];
    const asks = hasChoices(columns) || (typeof stem === 'string' && stemName !== 'text');
    if (holdsQuestions || !asks) return this.inWrapper(value, path, inherited);
    const place = { file: this.file, record: path || 'record 1' };
    const record = toRecord(
      place,
      entries.map(([, inner]) => inner),
      columns,
    );
    return [{ ...record, fields: { ...inherited, ...record.fields } }];
  }

  /** An object that is no question may be a passage, and may hold questions that share its labels. */
  private inWrapper(
    value: Record<string, unknown>,
    path: string,
    inherited: Fields,
  ): OutsideRecord[] {
    const own = Object.entries(value).filter(
      ([name, inner]) => typeof inner !== 'object' || name === 'passage',
    );
    const columns = this.columnsOf(own.map(([name]) => PASSAGE_NAMES.get(bareName(name)) ?? name));
    const record = toRecord(
      { file: this.file, record: path || null },
      own.map(([, inner]) => inner),
      columns,
    );
    const { section, topic, skill, passage, passageId, passageImage } = record.fields;
    const shared = Object.entries({
      section,
      topic,
      skill,
      ...(passage && { passage, passageId, passageImage }),
    });
    const fields = { ...inherited, ...Object.fromEntries(shared.filter(([, text]) => text)) };
    const inner = Object.entries(value).flatMap(([name, item]) =>
      this.inValue(item, path ? `${path}, ${name}` : name, fields),
    );
    if (path) inner[0]?.unread.push(...record.unread);
    const standsAlone = inner.length === 0 && passage && passageId && /passage/i.test(path);
    return standsAlone ? [{ ...record, choices: [] }] : inner;
  }

  private isQuestion(value: unknown): boolean {
    if (!isObject(value)) return false;
    const columns = this.columnsOf(Object.keys(value));
    return 'stem' in columns.fields && hasChoices(columns);
  }

  private columnsOf(names: string[]): Columns {
    const key = names.join('\n');
    const columns = this.layouts.get(key) ?? findColumns(names, this.options.map);
    this.layouts.set(key, columns);
    return columns;
  }
}

function parseLines(file: string, text: string, log: ProblemLog): [string, unknown][] {
  return text.split('\n').flatMap((line, index): [string, unknown][] => {
    if (!line.trim()) return [];
    const [record, parsed] = [`line ${index + 1}`, tryParse(line)];
    if ('value' in parsed) return [[record, parsed.value]];
    log.error({ file, record }, parsed.fault);
    return [];
  });
}

export function jsonRecords(
  file: string,
  text: string,
  options: ReadOptions,
  log: ProblemLog,
): OutsideRecord[] {
  const whole = tryParse(text);
  const [firstLine = ''] = text.trimStart().split('\n', 1);
  if ('fault' in whole && /\.json$/i.test(file) && 'fault' in tryParse(firstLine))
    throw new InputError(whole.fault);
  const items: [string, unknown][] =
    'value' in whole ? [['', whole.value]] : parseLines(file, text, log);
  for (const [, value] of items) assertShallow(value);

  const records = new RecordFinder(file, options, log).inList(items, {});
  if (records.length > 0) return records;
  throw new InputError(
    'No record has a question and its choices. Name their fields with --map stem=FIELD,choices=FIELD.',
  );
}
