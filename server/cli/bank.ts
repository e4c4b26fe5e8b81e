/** `npm run bank`: the content editor's tool. docs/import.md is its guide. */
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Section } from '@stemlark/domain/blueprint';
import { Command, InvalidArgumentError } from 'commander';
import { z } from 'zod';
import type { Db } from '../db/connection';
import { contactSheets, type TitledDrawing } from '../figures/contactSheet';
import { checkBank } from '../import/checkBank';
import { parseSection, readingFiles, showProgress } from '../import/commandLine';
import type { ImportOptions } from '../import/importBank';
import type { ReadOptions } from '../import/options';
import {
  checkJsonLines,
  counted,
  coverageLines,
  outcomeLines,
  problemLines,
} from '../import/printout';
import { hasErrors } from '../import/problems';
import { readDatabaseUrl } from '../settings';
import { exitWithError } from './exit';

function finish(lines: Iterable<string>, failed = false): void {
  for (const line of lines) console.log(line);
  process.exitCode = failed ? 1 : 0;
}

/** What needs the database is loaded on demand, so that `check` starts quickly. */
async function withDatabase<Result>(work: (db: Db) => Promise<Result>): Promise<Result> {
  const { openDatabase } = await import('../db/connection');
  const database = await openDatabase(readDatabaseUrl());
  return work(database.db).finally(() => database.close());
}

function parseDay(day: string): Date {
  if (!z.iso.date().safeParse(day).success)
    throw new InvalidArgumentError('Write it as YYYY-MM-DD.');
  return new Date(day);
}

const program = new Command('npm run bank --')
  .description('Check, import and correct questions. All but check and figures need DATABASE_URL.')
  .addHelpText(
    'after',
    '\nFor the columns that a sheet needs, and all options: npm run bank -- import --help',
  );

readingFiles(program.command('check'))
  .description('report problems, coverage and key balance')
  .option('--json', 'print the questions, passages and problems as one JSON object')
  .action(async (paths: string[], { json, ...options }: ReadOptions & { json?: boolean }) => {
    const result = await checkBank(paths, {
      ...options,
      onProgress: json ? undefined : showProgress,
    });
    const { questions, problems } = result;
    finish(
      json ? checkJsonLines(result) : [...coverageLines(questions), ...problemLines(problems)],
      hasErrors(problems),
    );
  });

readingFiles(program.command('import'))
  .description('check, then add and correct questions: all of them or none')
  .option('--dry-run', 'say what would change, and change nothing')
  .option('--skip-invalid', 'import the valid questions even if others have errors')
  .option('--replace', 'let an id overwrite a quite different question or passage')
  .action(async (paths: string[], options: ImportOptions) => {
    const { importBank } = await import('../import/importBank');
    const result = await withDatabase((db) =>
      importBank(db, paths, { ...options, onProgress: showProgress }),
    );
    finish(
      [...problemLines(result.problems), ...outcomeLines(result, options.dryRun)],
      !result.written,
    );
  });

readingFiles(program.command('figures'))
  .description('draw every figure at phone width in both themes, on PNG pages')
  .requiredOption('--out <folder>', 'where the pages go')
  .action(async (paths: string[], { out, ...options }: ReadOptions & { out: string }) => {
    const figures: TitledDrawing[] = [];
    const { problems } = await checkBank(paths, {
      ...options,
      onProgress: showProgress,
      onDrawing: ({ draft, name }, drawing) =>
        figures.push({ title: `${path.basename(draft.place.file)}: ${name}`, drawing }),
    });
    await mkdir(out, { recursive: true });
    const pages: string[] = [];
    for await (const png of contactSheets(figures)) {
      const page = path.join(out, `figures-${pages.length + 1}.png`);
      await writeFile(page, png);
      pages.push(page);
    }
    finish(
      [
        ...problemLines(problems),
        `${counted(figures.length, 'figure')} on ${counted(pages.length, 'page')}.`,
        ...pages,
      ],
      hasErrors(problems),
    );
  });

program
  .command('export')
  .description('write the bank as a sheet with ids, to correct and import again')
  .argument('<file>', 'a new .xlsx or .csv file; figures go in a folder beside it')
  .option('--section <section>', 'only this section', parseSection)
  .action(async (file: string, { section }: { section?: Section }) => {
    const { exportBank } = await import('../import/exportBank');
    const count = await withDatabase((db) => exportBank(db, file, section));
    finish([`${counted(count, 'question')} written to ${file}.`]);
  });

program
  .command('retire')
  .description('keep questions out of new sets; sets that hold them still show them')
  .argument('<ids...>')
  .option('--undo', 'bring them back')
  .action(async (ids: string[], { undo }: { undo?: boolean }) => {
    const { setRetired } = await import('../import/retire');
    const count = await withDatabase((db) => setRetired(db, ids, !undo));
    finish([`${counted(count, 'question')} ${undo ? 'brought back' : 'retired'}.`]);
  });

program
  .command('reports')
  .description("list students' reports, and questions where a wrong choice outdraws the key")
  .option('--since <date>', 'only reports from this day on', parseDay)
  .action(async ({ since }: { since?: Date }) => {
    const { reportLines } = await import('../import/reports');
    finish(await withDatabase((db) => reportLines(db, since)));
  });

program.parseAsync().catch(exitWithError);
