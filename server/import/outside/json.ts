/** Parses JSON or JSON Lines. */
import { LIMITS } from '../limits';
import type { ReadOptions } from '../options';
import { InputError, messageOf, type ProblemLog } from '../problems';
import type { OutsideRecord } from './record';
import { RecordFinder } from './recordFinder';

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
