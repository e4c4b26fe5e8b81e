import assert from 'node:assert/strict';
import { it } from 'node:test';
import ExcelJS from 'exceljs';
import { strToU8, zipSync } from 'fflate';
import { readWorkbook } from './workbook';

const cellsOf = ({ rows }) => rows.map(({ cells }) => cells);

async function written(fill) {
  const book = new ExcelJS.Workbook();
  fill(book.addWorksheet('Questions'), book);
  const [sheet] = await readWorkbook(await book.xlsx.writeBuffer());
  return sheet;
}

/** As other programs write it: a prefix on elements, absolute paths, and sheets before their texts. */
function zipped({ sheets, texts = '', styles = '', settings = '' }, level = 6) {
  const links = (entries) =>
    `<Relationships>${entries.map(([kind, part]) => `<Relationship Id="${part}" Type="urn:links/${kind}" Target="/xl/${part}.xml"/>`).join('')}</Relationships>`;
  const names = Object.keys(sheets);
  const parts = [
    ...names
      .toReversed()
      .map((name) => [`xl/${name}.xml`, `<sheetData>${sheets[name]}</sheetData>`]),
    ['xl/texts.xml', `<sst>${texts}</sst>`],
    ['xl/styles.xml', `<styleSheet>${styles}</styleSheet>`],
    [
      'xl/book.xml',
      `<x:workbook>${settings}${names.map((name) => `<x:sheet name="${name}" r:id="${name}"/>`).join('')}</x:workbook>`,
    ],
    [
      'xl/_rels/book.xml.rels',
      links([
        ['sharedStrings', 'texts'],
        ['styles', 'styles'],
        ...names.map((name) => ['worksheet', name]),
      ]),
    ],
    ['_rels/.rels', links([['officeDocument', 'book']])],
  ];
  return Buffer.from(
    zipSync(Object.fromEntries(parts.map(([name, xml]) => [name, strToU8(xml)])), { level }),
  );
}

async function rowOf(cells, rest) {
  const [{ rows }] = await readWorkbook(
    zipped({ sheets: { One: `<row>${cells}</row>` }, ...rest }),
  );
  return rows[0];
}

for (const date1904 of [false, true]) {
  it(`shows numbers and dates in their formats, counting from ${date1904 ? 1904 : 1900}`, async () => {
    const day = new Date('2024-03-01T00:00Z');
    const cases = [
      [0.95, '0%', '95%'],
      [0.1 + 0.2, 'General', '0.3'],
      [6.022e23, '0.00E+00', '6.02E+23'],
      [2.5, '0.0 "mM"', '2.5 mM'],
      [day, 'yyyy-mm-dd', '2024-03-01'],
      [day, 'd-mmm', '1-Mar'],
      [1.5, '[h]:mm', '36:00'],
    ];
    const sheet = await written((page, book) => {
      book.properties.date1904 = date1904;
      cases.forEach(([value, numFmt], at) =>
        Object.assign(page.getCell(1, at + 1), { value, numFmt }),
      );
    });
    assert.deepEqual(cellsOf(sheet), [cases.map(([, , shown]) => shown)]);
  });
}

it("shows a formula's result and a link's text", async () => {
  const sheet = await written((page) =>
    page.addRow([
      ...[0, false, 'a &amp; b'].map((result) => ({ formula: 'Z1', result })),
      { text: 'Glycolysis', hyperlink: 'https://example.com' },
    ]),
  );
  assert.deepEqual(sheet.rows, [{ number: 1, cells: ['0', 'FALSE', 'a &amp; b', 'Glycolysis'] }]);
  assert.deepEqual(await rowOf('<c t="str"><f>""</f><v/></c><c><v>1</v></c>'), {
    number: 1,
    cells: ['', '1'],
  });
});

it('does not trust a formula that was never calculated', async () => {
  const settings = '<x:calcPr fullCalcOnLoad="1"/>';
  for (const result of ['', '<v/>', '<v>0</v>']) {
    const { fault } = await rowOf(`<c r="B1"><f>1+1</f>${result}</c>`, { settings });
    assert.match(fault, /^Cell B1 holds .* a formula with no result/);
  }
});

it('reads inline and shared texts alike, without their phonetic hints', async () => {
  const text = `<t>Ca</t><r><rPr><vertAlign val="superscript"/></rPr><t>2+</t></r><r><t> &lt;_x000D_\n5</t></r><rPh><t>ka</t></rPh>`;
  const { cells } = await rowOf(`<c t="inlineStr"><is>${text}</is></c><c t="s"><v>1</v></c>`, {
    texts: `<si><t/></si><si>${text}</si>`,
  });
  assert.deepEqual(cells, Array(2).fill('Ca<sup>2+</sup> &#60;<br>5'));
});

it('reads dates and booleans that are spelled out', async () => {
  const { cells } = await rowOf(
    '<c t="d" s="1"><v>2024-03-01T00:00:00</v></c><c t="b"><v>false</v></c>',
    {
      styles: '<cellXfs><xf/><xf numFmtId="14"/></cellXfs>',
    },
  );
  assert.deepEqual(cells, ['3/1/2024', 'FALSE']);
});

it('keeps characters whole across the chunks of a long part', async () => {
  const long = 'Δ→𝛼'.repeat(50_000);
  const { cells } = await rowOf('<c t="s"><v>0</v></c>', { texts: `<si><t>${long}</t></si>` });
  assert.ok(cells[0] === long);
});

it('lists sheets in the order of their tabs', async () => {
  const sheets = await readWorkbook(
    zipped({ sheets: { Late: '<row r="7"><c r="AA7"><v>1</v></c></row>', Early: '' } }),
  );
  assert.deepEqual(sheets, [
    { name: 'Late', rows: [{ number: 7, cells: [...Array(26).fill(''), '1'] }] },
    { name: 'Early', rows: [] },
  ]);
});

it('repeats a merged cell in each row that has something of its own', async () => {
  const sheet = await written((page) => {
    page.addRows([['Passage', 'First?'], [null, 'Second?'], [], [null, 'Alone?']]);
    page.mergeCells('A1:A3');
  });
  assert.deepEqual(cellsOf(sheet), [
    ['Passage', 'First?'],
    ['Passage', 'Second?'],
    ['', 'Alone?'],
  ]);
});

it('refuses the rows that have a picture over or in them', async () => {
  const { rows } = await written((page, book) => {
    page.addRows([['Plain'], ['Stretched'], ['Pinned']]);
    const image = book.addImage({ buffer: Buffer.from('png'), extension: 'png' });
    page.addImage(image, 'B2:C2');
    page.addImage(image, { tl: { col: 1, row: 2 }, ext: { width: 9, height: 9 } });
  });
  assert.deepEqual(
    rows.map(({ fault }) => /^A picture is pasted/.test(fault)),
    [false, true, true],
  );
  assert.match((await rowOf('<c r="A1" t="e" vm="1"><v>#VALUE!</v></c>')).fault, /Image column/);
});

it('refuses a workbook that is cut short, altered or locked', async () => {
  const whole = zipped({ sheets: { One: '<row><c><v>1234</v></c></row>' } }, 0);
  const altered = Buffer.from(whole.toString('latin1').replace('1234', '1284'), 'latin1');
  const locked = Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex');
  for (const bytes of [
    whole.subarray(0, -30),
    altered,
    locked,
    zipped({ sheets: { One: '<row>' } }),
  ])
    await assert.rejects(readWorkbook(bytes), /damaged or has a password/);
});

it('refuses a workbook that would unpack past the limit', async () => {
  const bytes = zipped({ sheets: { One: '' } });
  const firstStatedSize = bytes.indexOf('PK\x01\x02') + 24;
  bytes.writeUInt32LE(2 ** 30, firstStatedSize);
  await assert.rejects(readWorkbook(bytes), /over the limit of 150 MB/);
});
