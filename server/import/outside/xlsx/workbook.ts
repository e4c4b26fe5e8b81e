/**
 * ExcelJS isn't used for reading. Loading 50,000 questions with it takes most of a gigabyte, and
 * its streaming reader loses merged cells, pictures, inline rich text and split characters.
 */
import { InputError } from '../../problems';
import type { Sheet } from '../sheet';
import { Archive, type XmlElement } from './archive';
import { isTrue, richText, type WorkbookFacts } from './cells';
import { readNumberFormats } from './numberFormats';
import { readWorksheet } from './worksheet';

async function readSheets(archive: Archive): Promise<Sheet[]> {
  const [workbook] = await archive.linkedParts('/', 'officeDocument');
  if (!workbook) throw new Error('The zip holds no workbook.');
  const facts: WorkbookFacts = {
    sharedTexts: [],
    numberFormats: await readNumberFormats(archive, workbook),
    countsFrom1904: false,
    awaitsCalculation: false,
  };
  const tabs: XmlElement['attributes'][] = [];
  await archive.read(workbook, {
    sheet: ({ attributes }) => tabs.push(attributes),
    workbookPr({ attributes }) {
      facts.countsFrom1904 ||= isTrue(attributes.date1904);
    },
    calcPr({ attributes }) {
      facts.awaitsCalculation = isTrue(attributes.fullCalcOnLoad);
    },
  });
  for (const part of await archive.linkedParts(workbook, 'sharedStrings'))
    await archive.read(part, { si: (text) => facts.sharedTexts.push(richText(text)) });

  const links = await archive.linksOf(workbook);
  const sheets: Sheet[] = [];
  for (const tab of tabs) {
    const [, id] = Object.entries(tab).find(([name]) => name.endsWith(':id')) ?? [];
    const link = links.find((each) => each.id === id);
    if (!link) throw new Error(`Sheet ${tab.name} is missing.`);
    if (link.kind === 'worksheet')
      sheets.push({ name: tab.name ?? '', rows: await readWorksheet(archive, link.part, facts) });
  }
  return sheets;
}

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    return await readSheets(await Archive.open(bytes));
  } catch (error) {
    if (error instanceof InputError) throw error;
    throw new InputError(
      'The workbook is damaged or has a password. Open it and save it as XLSX again.',
      { cause: error },
    );
  }
}
