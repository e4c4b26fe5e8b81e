import type { Archive, XmlElement } from './archive';

/** Excel shows this one as the computer's region does. Ours is the United States. */
const SHORT_DATE = 'm/d/yyyy';
const EAST_ASIAN_DATES = [27, 28, 29, 30, 31, 36, 50, 51, 54, 57, 58];

/** The formats that a workbook names by number without spelling them out. */
const BUILT_IN: Partial<Record<string, string>> = {
  1: '0',
  2: '0.00',
  3: '#,##0',
  4: '#,##0.00',
  5: '$#,##0;($#,##0)',
  6: '$#,##0;($#,##0)',
  7: '$#,##0.00;($#,##0.00)',
  8: '$#,##0.00;($#,##0.00)',
  9: '0%',
  10: '0.00%',
  11: '0.00E+00',
  12: '# ?/?',
  13: '# ??/??',
  14: SHORT_DATE,
  15: 'd-mmm-yy',
  16: 'd-mmm',
  17: 'mmm-yy',
  18: 'h:mm AM/PM',
  19: 'h:mm:ss AM/PM',
  20: 'h:mm',
  21: 'h:mm:ss',
  22: `${SHORT_DATE} h:mm`,
  37: '#,##0;(#,##0)',
  38: '#,##0;(#,##0)',
  39: '#,##0.00;(#,##0.00)',
  40: '#,##0.00;(#,##0.00)',
  45: 'mm:ss',
  46: '[h]:mm:ss',
  47: 'mm:ss.0',
  48: '##0.0E+0',
  ...Object.fromEntries(EAST_ASIAN_DATES.map((id) => [id, SHORT_DATE])),
};

/** The number format of each cell style, in the order in which cells count the styles. */
export async function readNumberFormats(
  archive: Archive,
  workbook: string,
): Promise<(string | undefined)[]> {
  const patterns = { ...BUILT_IN };
  let styles: XmlElement[] = [];
  for (const part of await archive.linkedParts(workbook, 'styles')) {
    await archive.read(part, {
      numFmts({ children }) {
        for (const { attributes } of children)
          patterns[attributes.numFmtId ?? ''] = attributes.formatCode;
      },
      cellXfs({ children }) {
        styles = children;
      },
    });
  }
  return styles.map(({ attributes }) => patterns[attributes.numFmtId ?? '0']);
}
