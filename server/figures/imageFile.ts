import { readFile, realpath, stat } from 'node:fs/promises';
import path from 'node:path';

const MAX_IMAGE_MB = 20;

function assertInside(folder: string, file: string, name: string): void {
  const relative = path.relative(folder, file);
  if (relative.split(path.sep)[0] === '..' || path.isAbsolute(relative) || /^\w+:\/\//.test(name)) {
    throw new Error(`"${name}" is outside this file's folder. Save the image beside or below it.`);
  }
}

/** Reads an image that a question file names, which no path or link may lead out of its folder. */
export async function readImageFile(folder: string, name: string): Promise<Buffer> {
  const root = await realpath(folder);
  const named = path.resolve(root, name.replaceAll('\\', '/'));
  assertInside(root, named, name);
  const file = await realpath(named).catch(() => {
    throw new Error(`There is no image at "${name}". Save it beside or below this file.`);
  });
  assertInside(root, file, name);

  const facts = await stat(file);
  if (!facts.isFile()) throw new Error(`"${name}" is not an image file.`);
  if (facts.size > MAX_IMAGE_MB * 2 ** 20) {
    throw new Error(`"${name}" is over the limit of ${MAX_IMAGE_MB} MB. Scale it down.`);
  }
  return readFile(file);
}
