/** Finds the questions in parsed JSON, however they are wrapped. */
import { isDeepStrictEqual } from 'node:util';
import { bareName } from '../labels';
import type { ReadOptions } from '../options';
import type { ProblemLog } from '../problems';
import { findColumns, hasChoices, type Columns } from './columns';
import { isObject, toRecord, type OutsideRecord } from './record';

type Fields = OutsideRecord['fields'];
type Entry = [name: string, value: unknown];

/** What an object around questions calls the things that a row would call otherwise. */
const PASSAGE_NAMES = new Map([
  ['id', 'passageId'],
  ['body', 'passage'],
  ['text', 'passage'],
  ['content', 'passage'],
  ['image', 'passageImage'],
]);

function nameInRow(name: string): string {
  return PASSAGE_NAMES.get(bareName(name)) ?? name;
}

/** Of a list, or of an object that numbers its items. */
function positionsIn(value: unknown): string[] {
  const names = typeof value === 'object' && value ? Object.keys(value) : [];
  return names.every((name) => /^\d+$/.test(name)) ? names : [];
}

export class RecordFinder {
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
    const regrouped = this.byQuestion(value);
    if (regrouped) return this.inWrapper(regrouped, path, inherited);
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
    const opened = this.withNested(entries, columns);
    const record = toRecord(
      place,
      opened.map(([, inner]) => inner),
      this.columnsOf(opened.map(([name]) => name)),
    );
    return [{ ...record, fields: { ...inherited, ...record.fields } }];
  }

  /** What an unknown object holds is named as in "meta.topic", by which --map can reach it. */
  private withNested(entries: readonly Entry[], { fields, unread }: Columns): Entry[] {
    const lacksExplanation =
      !('explanation' in fields) && !this.options.map?.some(([field]) => field === 'explanation');
    return entries.flatMap(([name, value], column): Entry[] => {
      const isMapped = this.options.map?.some(([, path]) => path.startsWith(`${name}.`));
      if (!isObject(value) || !(isMapped || unread.includes(column))) return [[name, value]];
      return Object.entries(value).map(([innerName, inner]) => {
        const explains = lacksExplanation && 'explanation' in this.columnsOf([innerName]).fields;
        return [explains ? innerName : `${name}.${innerName}`, inner];
      });
    });
  }

  /** Regroups a list of stems beside lists of choices and of keys, as RACE and pandas write them. */
  private byQuestion(value: Record<string, unknown>): Record<string, unknown> | undefined {
    const entries = Object.entries(value);
    const [, stems] = entries[this.columnsOf(Object.keys(value)).fields.stem ?? -1] ?? [];
    const positions = positionsIn(stems);
    if (positions.length === 0) return undefined;
    const lists = new Map(
      entries
        .filter(([, inner]) => isDeepStrictEqual(positionsIn(inner), positions))
        .map(([name, inner]) => [name, Object.values(inner as object) as unknown[]]),
    );
    const columns = this.columnsOf([...lists.keys()]);
    if (!hasChoices(columns) || !('key' in columns.fields)) return undefined;
    return {
      ...Object.fromEntries(entries.filter(([name]) => !lists.has(name))),
      questions: positions.map((_, at) =>
        Object.fromEntries([...lists].map(([name, list]) => [name, list[at]])),
      ),
    };
  }

  /** An object that is no question may be a passage, and may hold questions that share its labels. */
  private inWrapper(
    value: Record<string, unknown>,
    path: string,
    inherited: Fields,
  ): OutsideRecord[] {
    const own = Object.entries(value).filter(
      ([name, inner]) =>
        typeof inner !== 'object' || name === 'passage' || this.isParagraphs(name, inner),
    );
    const columns = this.columnsOf(own.map(([name]) => nameInRow(name)));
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
    const inner = Object.entries(value).flatMap(([name, item]) => {
      const records = this.inValue(item, path ? `${path}, ${name}` : name, fields);
      // Such as the passage's tables or figures.
      const isLeftOut =
        passage && records.length === 0 && !own.some(([ownName]) => ownName === name);
      if (isLeftOut && Object.keys(item ?? {}).length > 0) record.unread.push(name);
      return records;
    });
    if (path || passage) inner[0]?.unread.push(...record.unread);
    const standsAlone = inner.length === 0 && passage && passageId && /passage/i.test(path);
    return standsAlone ? [{ ...record, choices: [] }] : inner;
  }

  private isParagraphs(name: string, value: unknown): boolean {
    return (
      Array.isArray(value) &&
      value.every((item) => typeof item === 'string') &&
      'passage' in this.columnsOf([nameInRow(name)]).fields
    );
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
