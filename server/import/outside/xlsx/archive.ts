/** An XLSX file is a zip of XML parts. They are streamed, because a sheet can be 100 MB of XML. */
import path from 'node:path';
import { crc32 } from 'node:zlib';
import { SaxesParser } from 'saxes';
import { fromBufferPromise, type Entry, type ZipFile } from 'yauzl';
import { LIMITS, MB } from '../../limits';
import { InputError } from '../../problems';

export interface XmlElement {
  /** Without its namespace prefix, which each program chooses for itself. */
  name: string;
  attributes: Partial<Record<string, string>>;
  children: XmlElement[];
  text: string;
}

interface Link {
  id?: string;
  /** Such as "worksheet" or "styles". */
  kind: string;
  part: string;
}

export function childOf(element: XmlElement | undefined, name: string): XmlElement | undefined {
  return element?.children.find((child) => child.name === name);
}

export class Archive {
  private constructor(
    private readonly zip: ZipFile,
    private readonly entries: ReadonlyMap<string, Entry>,
  ) {}

  static async open(bytes: Buffer): Promise<Archive> {
    const zip = await fromBufferPromise(bytes);
    const entries = new Map<string, Entry>();
    let unpacked = 0;
    for await (const entry of zip.eachEntry()) {
      entries.set(`/${entry.fileName.toLowerCase()}`, entry);
      unpacked += entry.uncompressedSize;
    }
    // The stated sizes can be trusted, since yauzl stops at a part that outgrows its own.
    if (unpacked > LIMITS.unpackedWorkbookMb * MB) {
      throw new InputError(
        `Unpacked, the workbook is over the limit of ${LIMITS.unpackedWorkbookMb} MB. Split it.`,
      );
    }
    return new Archive(zip, entries);
  }

  /** Hands over each element that has a visitor, with all that is inside it, and keeps nothing. */
  async read(
    part: string,
    visitors: Partial<Record<string, (element: XmlElement) => void>>,
  ): Promise<void> {
    const entry = this.entries.get(part.toLowerCase());
    if (!entry) throw new Error(`${part} is missing.`);

    const open: XmlElement[] = [];
    const addText = (text: string): void => {
      const element = open.at(-1);
      if (element) element.text += text;
    };
    const parser = new SaxesParser<{ xmlns: false }>();
    parser.on('opentag', ({ name: prefixed, attributes }) => {
      const name = prefixed.slice(prefixed.indexOf(':') + 1);
      if (open.length > 0 || Object.hasOwn(visitors, name))
        open.push({ name, attributes, children: [], text: '' });
    });
    parser.on('text', addText);
    parser.on('cdata', addText);
    parser.on('closetag', () => {
      const [element, parent] = [open.pop(), open.at(-1)];
      if (!element) return;
      if (parent) parent.children.push(element);
      else visitors[element.name]?.(element);
    });

    const decoder = new TextDecoder('utf-8', { fatal: true });
    const chunks: AsyncIterable<Buffer> = await this.zip.openReadStreamPromise(entry);
    let checksum = 0;
    for await (const chunk of chunks) {
      checksum = crc32(chunk, checksum);
      parser.write(decoder.decode(chunk, { stream: true }));
    }
    parser.close();
    if (checksum !== entry.crc32) throw new Error(`${part} fails its checksum.`);
  }

  /** The parts that a part refers to. The file as a whole is "/". */
  async linksOf(part: string): Promise<Link[]> {
    const { dir, base } = path.posix.parse(part);
    const list = path.posix.join(dir, '_rels', `${base}.rels`);
    const links: Link[] = [];
    if (!this.entries.has(list.toLowerCase())) return links;
    await this.read(list, {
      Relationship: ({ attributes: { Id, Type = '', Target = '' } }) =>
        links.push({
          id: Id,
          kind: path.posix.basename(Type),
          part: path.posix.resolve(dir, Target),
        }),
    });
    return links;
  }

  /** Those of one kind that the file holds. Programs also refer to parts that they had no use for. */
  async linkedParts(part: string, kind: string): Promise<string[]> {
    return (await this.linksOf(part))
      .filter((link) => link.kind === kind && this.entries.has(link.part.toLowerCase()))
      .map((link) => link.part);
  }
}
