/** Question files in a folder that is removed when the test process ends. */
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkBank } from '../../server/import/checkBank';
import type { ReadOptions } from '../../server/import/options';
import { checkJsonLines } from '../../server/import/printout';

const root = mkdtempSync(path.join(tmpdir(), 'stemlark-import-'));
process.once('exit', () => rmSync(root, { recursive: true }));

/** A path with this name in a new, empty folder. */
export function freshPath(name: string): string {
  return path.join(mkdtempSync(root + path.sep), name);
}

export function saved(name: string, content: string | Uint8Array): string {
  const file = freshPath(name);
  writeFileSync(file, content);
  return file;
}

export function fixture(name: string): string {
  return readFileSync(new URL(`../fixtures/import/${name}`, import.meta.url), 'utf8');
}

interface Checked {
  questions: Record<string, unknown>[];
  passages: Record<string, unknown>[];
  keys: string;
  /** A line for each problem: its record, then its message. */
  errors: string;
  warnings: string;
}

/** What `check --json --topic 1A --skill 1` makes of a file. */
export async function checked(file: string, options: ReadOptions = {}): Promise<Checked> {
  const result = await checkBank([file], { topic: '1A', skill: '1', ...options });
  const lines = (wanted: string): string =>
    result.problems
      .filter(({ severity }) => severity === wanted)
      .map(({ record, message }) => `${record ?? 'file'}: ${message}`)
      .join('\n');
  return {
    ...(JSON.parse([...checkJsonLines(result)].join('')) as Pick<
      Checked,
      'questions' | 'passages'
    >),
    keys: result.questions.map(({ correctIndex }) => 'ABCD'[correctIndex]).join(''),
    errors: lines('error'),
    warnings: lines('warning'),
  };
}
