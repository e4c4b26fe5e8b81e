/** Reads the bank's own format. */
import path from 'node:path';
import { CHOICE_LETTERS } from '@stemlark/domain/blueprint';
import { isScalar, parseDocument, visit } from 'yaml';
import type { z } from 'zod';
import type { FigureSource } from '../figures/source';
import {
  figureNames,
  textsOf,
  withPassages,
  type DraftFigure,
  type DraftPassage,
  type DraftQuestion,
} from './drafts';
import { readLabels } from './labels';
import { evenSpaces } from './likeness';
import { LIMITS } from './limits';
import type { ReadOptions } from './options';
import { InputError, messageOf, someOf, type Place, type ProblemLog } from './problems';
import { figureSchema, fileSchema, passageSchema, questionSchema } from './yamlSchema';

const QUOTING_HINT =
  'A text that holds ": " or starts with punctuation needs single quotes or a | block.';

/** Scalars stay as they were typed, so that a choice of 2.50 doesn't become 2.5. Graphs keep numbers. */
function parseYaml(source: string, keepNumbers = false): unknown {
  const document = parseDocument(source, { logLevel: 'error' });
  const faults = document.errors.map(({ message }) => message.replace(/:?\n.*/s, ''));
  if (faults.length > 0) throw new Error(`${someOf(faults, 3)}. ${QUOTING_HINT}`);
  visit(document, {
    Pair(_, { key, value }) {
      if (!isScalar(key) || key.value !== 'vegaLite') return undefined;
      if (isScalar(value)) value.value = parseYaml(String(value.value), true);
      return visit.SKIP;
    },
    Collection(_, __, ancestors) {
      if (ancestors.length > 2 * LIMITS.nesting)
        throw new Error(`It nests deeper than the limit of ${LIMITS.nesting}.`);
    },
    Scalar(_, scalar) {
      if (!keepNumbers && typeof scalar.value !== 'string' && scalar.source)
        scalar.value = scalar.source;
    },
  });
  return document.toJS();
}

function explainIssue(issue: z.core.$ZodRawIssue): string | undefined {
  if (issue.code === 'too_small') return 'It is empty';
  if (issue.code !== 'invalid_type') return undefined;
  if (issue.input === undefined || issue.input === null) return 'It is missing';
  return issue.expected === 'string' ? `It is not text. ${QUOTING_HINT.slice(0, -1)}` : undefined;
}

function conform<Shape>(
  schema: z.ZodType<Shape>,
  value: unknown,
  place: Place,
  log: ProblemLog,
): Shape | undefined {
  const result = schema.safeParse(value, { error: explainIssue });
  for (const issue of result.error?.issues ?? []) {
    log.error(place, `${[issue.path.join('.'), issue.message].filter(Boolean).join(': ')}.`);
  }
  return result.data;
}

function readFigure(value: unknown, place: Place, log: ProblemLog): DraftFigure | undefined {
  const figure = conform(figureSchema, value, place, log);
  if (!figure) return undefined;
  const { vegaLite, smiles, dot, svg, file } = figure;
  const sources: FigureSource[] = [];
  if (vegaLite) sources.push({ kind: 'vegaLite', spec: vegaLite });
  if (smiles)
    sources.push({ kind: 'smiles', molecules: typeof smiles === 'string' ? [{ smiles }] : smiles });
  if (dot) sources.push({ kind: 'dot', text: dot });
  if (svg) sources.push({ kind: 'svg', text: svg });
  if (file) sources.push({ kind: 'file', folder: path.dirname(place.file), path: file });

  const [source, another] = sources;
  if (source && !another) return { caption: figure.caption ?? '', alt: figure.alt, source };
  log.error(place, 'Give it exactly one of vegaLite, smiles, dot, svg and file.');
  return undefined;
}

export function readYamlFile(
  file: string,
  source: string,
  options: ReadOptions,
  log: ProblemLog,
): DraftQuestion[] {
  let parsed: unknown;
  try {
    parsed = parseYaml(source);
  } catch (error) {
    throw new InputError(`The YAML cannot be read. ${messageOf(error)}`);
  }
  const problemsBefore = log.problems.length;
  const content = conform(fileSchema, parsed, { file, record: null }, log);
  if (!content) return [];

  const figures = new Map<string, DraftFigure>();
  for (const [name, value] of Object.entries(content.figures ?? {})) {
    const figure = readFigure(value, { file, record: `figure ${name}` }, log);
    if (figure) figures.set(name, figure);
  }

  const placeOf = (value: unknown, position: string): Place => {
    const { id } = Object(value) as { id?: unknown };
    return { file, record: typeof id === 'string' ? id : position };
  };

  const readQuestions = (values: unknown[], passage: DraftPassage | null): DraftQuestion[] =>
    values.flatMap((value, index) => {
      const place = placeOf(value, `${passage?.id ?? 'discrete'} question ${index + 1}`);
      const question = conform(questionSchema, value, place, log);
      if (!question) return [];
      const { takeaway, reasoning, wrong, skill, evidence } = question.explanation;
      return {
        ...readLabels({ ...question, section: content.section }, options, place, log),
        place,
        id: question.id,
        hasOwnId: true,
        figures,
        passage,
        stem: question.stem,
        choices: CHOICE_LETTERS.map((letter) => question.choices[letter]),
        correctIndex: CHOICE_LETTERS.indexOf(question.answer),
        explanation: {
          takeaway: takeaway ?? null,
          reasoning: reasoning ?? '',
          choiceNotes: CHOICE_LETTERS.map((letter) => wrong?.[letter] ?? null),
          skillNote: skill ?? null,
          evidence: evidence?.map(evenSpaces) ?? [],
        },
      };
    });

  const inPassages = content.passages.flatMap((value, index) => {
    const place = placeOf(value, `passage ${index + 1}`);
    const passage = conform(passageSchema, value, place, log);
    if (!passage) return [];
    const { id, body } = passage;
    return readQuestions(passage.questions, {
      place,
      id,
      hasOwnId: true,
      section: null,
      figures,
      body,
    });
  });
  const questions = [...inPassages, ...readQuestions(content.questions, null)];

  // A figure may only look unused because the record that uses it could not be read.
  if (log.problems.length === problemsBefore) {
    const used = figureNames(withPassages(questions).flatMap(textsOf));
    for (const name of [...figures.keys()].filter((each) => !used.includes(each))) {
      log.warn(
        { file, record: `figure ${name}` },
        `No text shows it. Write ![](fig:${name}) or remove it.`,
      );
    }
  }
  return questions;
}
