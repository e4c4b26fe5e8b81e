import { SetupError } from '../settings';

const QUOTE_LENGTH = 60;

/** A record, by its id or position, or a whole file when `record` is null. */
export interface Place {
  file: string;
  record: string | null;
}

export interface Problem extends Place {
  severity: 'error' | 'warning';
  message: string;
}

/** Something that the editor can put right; its message says how. */
export class InputError extends SetupError {}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Collects every problem of a run, and remembers which places have an error. */
export class ProblemLog {
  readonly problems: Problem[] = [];
  private readonly faulty = new Set<Place>();

  error(place: Place, message: string): void {
    this.faulty.add(place);
    this.problems.push({ ...place, severity: 'error', message });
  }

  warn(place: Place, message: string): void {
    this.problems.push({ ...place, severity: 'warning', message });
  }

  /** Logs an InputError, and lets any other failure through. */
  caught(place: Place, error: unknown): void {
    if (!(error instanceof InputError)) throw error;
    this.error(place, error.message);
  }

  isFaulty(place: Place): boolean {
    return this.faulty.has(place);
  }
}

export function hasErrors(problems: readonly Problem[]): boolean {
  return problems.some(({ severity }) => severity === 'error');
}

export function describeProblem({ file, record, severity, message }: Problem): string {
  return `${severity}: ${file}${record === null ? '' : `, ${record}`}: ${message}`;
}

/** "a, b, c and 12 more" */
export function someOf(items: readonly string[], shown = 5): string {
  const rest = items.length > shown ? ` and ${items.length - shown} more` : '';
  return items.slice(0, shown).join(', ') + rest;
}

/** Without control characters, so that a text can't drive the editor's terminal. */
export function oneLine(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ');
}

export function quoted(text: string): string {
  const line = oneLine(text);
  return `"${line.length > QUOTE_LENGTH ? `${line.slice(0, QUOTE_LENGTH)}…` : line}"`;
}
