import path from 'node:path';
import { balanceWarnings } from './balance';
import type { DraftQuestion, ReportProgress } from './drafts';
import { decode, isYaml, listFiles, readBytes } from './files';
import { LIMITS } from './limits';
import type { ReadOptions } from './options';
import { readDelimited } from './outside/delimited';
import { jsonRecords } from './outside/json';
import { draftQuestions } from './outside/questions';
import type { OutsideRecord } from './outside/record';
import { sheetRecords, type Sheet } from './outside/sheet';
import { hasErrors, InputError, type ProblemLog } from './problems';
import { validate } from './validate';
import { readYamlFile } from './yamlFile';

const ZIP_MARK = 'PK\x03\x04';
/** Public sets also keep JSON in .txt files. */
const JSON_OPENING = /^[\s[]*\{\s*"/;

/** A workbook's sheets, or another file's text. The bytes aren't kept while that text is parsed. */
async function readContent(file: string, encoding?: string): Promise<Sheet[] | string> {
  if (!/\.(xlsx|csv|tsv|txt|json|jsonl|ndjson)$/i.test(file)) {
    throw new InputError(
      'This kind of file cannot be read. Save it as XLSX, CSV, TSV, JSON, JSON Lines or YAML.',
    );
  }
  const bytes = await readBytes(file);
  // People also "convert" a workbook by renaming it to .csv.
  if (/xlsx$/i.test(file) || bytes.toString('latin1', 0, ZIP_MARK.length) === ZIP_MARK) {
    const { readWorkbook } = await import('./outside/xlsx/workbook');
    return readWorkbook(bytes);
  }
  return decode(bytes, encoding);
}

async function readRecords(
  file: string,
  options: ReadOptions,
  log: ProblemLog,
): Promise<OutsideRecord[]> {
  const content = await readContent(file, options.encoding);
  if (typeof content !== 'string') return sheetRecords(file, content, options, log);
  if (/jsonl?$/i.test(file) || JSON_OPENING.test(content))
    return jsonRecords(file, content, options, log);
  return sheetRecords(file, [readDelimited(content, options)], options, log);
}

async function readQuestions(
  file: string,
  options: ReadOptions,
  log: ProblemLog,
): Promise<DraftQuestion[]> {
  const problemsBefore = log.problems.length;
  const questions = isYaml(file)
    ? readYamlFile(
        file,
        decode(await readBytes(file, LIMITS.yamlMb), options.encoding),
        options,
        log,
      )
    : draftQuestions(file, await readRecords(file, options, log), options, log);
  const explained = hasErrors(log.problems.slice(problemsBefore));
  if (questions.length === 0 && !explained) throw new InputError('The file holds no questions.');
  for (const warning of balanceWarnings(questions)) log.warn({ file, record: null }, warning);
  return questions;
}

/** Every record in the files and folders that reads as a four-choice question with one key. */
export async function readBank(
  paths: readonly string[],
  options: ReadOptions,
  log: ProblemLog,
  onProgress?: ReportProgress,
): Promise<DraftQuestion[]> {
  const files = new Map<string, string>();
  for (const target of paths) {
    try {
      const found = await listFiles(target);
      if (found.length === 0) throw new InputError('The folder holds no question files.');
      for (const file of found) files.set(path.resolve(file), file);
    } catch (error) {
      log.caught({ file: target, record: null }, error);
    }
  }

  const byFile: DraftQuestion[][] = [];
  for (const [index, file] of [...files.values()].entries()) {
    try {
      byFile.push(await readQuestions(file, options, log));
    } catch (error) {
      log.caught({ file, record: null }, error);
    }
    onProgress?.({ step: 'Reading files', done: index + 1, total: files.size });
  }
  const questions = byFile.flat();
  validate(questions, log);
  return questions;
}
