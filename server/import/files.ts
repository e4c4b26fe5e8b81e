import { isAscii, isUtf8 } from 'node:buffer';
import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import iconv from 'iconv-lite';
import { LIMITS, MB } from './limits';
import { InputError, messageOf } from './problems';

const QUESTION_FILE = /\.(ya?ml|csv|tsv|xlsx?|ods|json|jsonl|ndjson)$/i;
/** Hidden files, and the lock file that Excel keeps beside an open workbook. */
const HIDDEN = /^(\.|~\$|__MACOSX$|node_modules$)/;

export function isYaml(file: string): boolean {
  return /\.ya?ml$/i.test(file);
}

function unreadable(error: NodeJS.ErrnoException): never {
  throw new InputError(
    error.code === 'ENOENT'
      ? 'There is no such file or folder.'
      : `It cannot be read (${messageOf(error)}).`,
  );
}

/** The file itself, or the question files in and below a folder, in order of name. */
export async function listFiles(target: string, depth = 0): Promise<string[]> {
  if (!(await stat(target).catch(unreadable)).isDirectory()) return [target];
  if (depth > LIMITS.nesting)
    throw new InputError(`Folders nest deeper than the limit of ${LIMITS.nesting}.`);
  const entries = await readdir(target, { withFileTypes: true }).catch(unreadable);
  entries.sort((a, b) => a.name.localeCompare(b.name, 'en', { numeric: true }));

  const files: string[] = [];
  for (const entry of entries.filter(({ name }) => !HIDDEN.test(name))) {
    const inner = path.join(target, entry.name);
    if (entry.isDirectory()) files.push(...(await listFiles(inner, depth + 1)));
    else if (QUESTION_FILE.test(entry.name)) files.push(inner);
  }
  return files;
}

export async function readBytes(file: string, limitMb = LIMITS.fileMb): Promise<Buffer> {
  const facts = await stat(file).catch(unreadable);
  if (!facts.isFile()) throw new InputError('It is not an ordinary file.');
  if (facts.size > limitMb * MB)
    throw new InputError(`The file is over the limit of ${limitMb} MB. Split it.`);
  return readFile(file).catch(unreadable);
}

/** Decodes as the editor said, and refuses whatever would come out garbled. */
export function decode(bytes: Buffer, encoding = 'utf-8'): string {
  if (!iconv.encodingExists(encoding))
    throw new InputError('--encoding names no known encoding. Try windows-1252 or utf-16.');
  const text = iconv.decode(bytes, encoding);
  const asUtf8 = /^utf-?8$/i.test(encoding);
  if (text.includes('\0') || (asUtf8 ? !isUtf8(bytes) : text.includes('\uFFFD'))) {
    throw new InputError(
      `The file is not ${encoding} text. Name its encoding, such as --encoding windows-1252 or --encoding utf-16, or save it as UTF-8.`,
    );
  }
  if (!asUtf8 && !isAscii(bytes) && isUtf8(bytes)) {
    throw new InputError(`The file is UTF-8, not ${encoding}. Leave out --encoding.`);
  }
  return text.replace(/\r\n?/g, '\n');
}
