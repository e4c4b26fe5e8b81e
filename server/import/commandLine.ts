/** The arguments that every command which reads question files takes. */
import { SECTIONS, TOPICS, type Section } from '@stemlark/domain/blueprint';
import { InvalidArgumentError, Option, type Command } from 'commander';
import type { ReportProgress } from './drafts';
import { findSection, findSkill, findTopic } from './labels';
import { KEY_SPELLINGS, MARKUPS, type ReadOptions } from './options';
import { isFieldName } from './outside/columns';

const FILES_HELP = `
Files:
  CSV, TSV, XLSX, JSON, JSON Lines, or the YAML of content/README.md. A sheet needs the columns
  Question, A, B, C, D, Answer and Explanation, and Topic and Skill unless options give them.
  Common variants such as "Option 1" work too. Start from docs/import-template.csv.

Fields for --map:
  id, section, topic, skill, seconds, passageId, passage, passageImage, stem, image, imageAlt,
  A, B, C, D (or choices, for a list), key, takeaway, explanation, explanationImage,
  explanationImageAlt, whyNotA to whyNotD, skillNote, evidence.
  Where a file has the right answer and three wrong ones: key, and wrong1 to wrong3.
  In a sheet without a header, the columns are column1, column2 and so on.
  A field inside a JSON object is written as in meta.topic.

Example:
  npm run bank -- check enzymes.xlsx --topic 1A --skill 2 --map stem=Item,key=Right

docs/import.md has the rest, including limits and corrections.`;

export function parseSection(text: string): Section {
  const section = findSection(text);
  if (!section) throw new InvalidArgumentError(`Use one of ${SECTIONS.join(', ')}.`);
  return section;
}

function parseTopic(text: string): string {
  const topic = findTopic(text);
  if (!topic)
    throw new InvalidArgumentError(`Use one of ${TOPICS.map(({ code }) => code).join(', ')}.`);
  return topic.code;
}

function parseSkill(text: string): string {
  if (SECTIONS.some((section) => findSkill(text, section))) return text;
  throw new InvalidArgumentError('Use 1 to 4 in the sciences, and 1 to 3 in CARS.');
}

function parseMap(text: string, earlier: ReadOptions['map'] = []): ReadOptions['map'] {
  const pairs = text.split(/,(?=[^,]*=)/).map((pair): [string, string] => {
    const [, field = '', column = ''] = /^([^=]+)=(.+)$/.exec(pair) ?? [];
    if (!isFieldName(field))
      throw new InvalidArgumentError(
        'Write FIELD=COLUMN, such as key=Right. --help lists the fields.',
      );
    return [field, column];
  });
  return [...earlier, ...pairs];
}

export function readingFiles(command: Command): Command {
  return command
    .argument('<paths...>', 'question files, or folders of them')
    .option('--section <section>', `for records without one: ${SECTIONS.join(', ')}`, parseSection)
    .option(
      '--topic <topic>',
      'for records without one: a code such as 1A, or Humanities',
      parseTopic,
    )
    .option('--skill <skill>', 'for records without one: 1-4, or 1-3 in CARS', parseSkill)
    .option('--map <field=column,...>', "name the file's own columns; may be repeated", parseMap)
    .addOption(
      new Option('--key <spelling>', 'how keys are written, where that is ambiguous').choices(
        KEY_SPELLINGS,
      ),
    )
    .addOption(
      new Option(
        '--markup <markup>',
        'how texts are written; math is plain text with $TeX$. Without it they are plain, and HTML is converted',
      ).choices(MARKUPS),
    )
    .option('--encoding <name>', 'for text that is not UTF-8, such as windows-1252 or utf-16')
    .addHelpText('after', FILES_HELP);
}

/** A terminal gets a line that counts up; a log gets a line as each step ends. */
export const showProgress: ReportProgress = ({ step, done, total }) => {
  const { stderr } = process;
  if (stderr.isTTY) stderr.cursorTo(0);
  if (stderr.isTTY || done === total)
    stderr.write(`${step}: ${done} of ${total}${done === total ? '\n' : ''}`);
};
