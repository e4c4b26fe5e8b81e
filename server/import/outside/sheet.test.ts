import assert from 'node:assert/strict';
import { it } from 'node:test';
import { parse } from 'csv-parse/sync';
import ExcelJS from 'exceljs';
import iconv from 'iconv-lite';
import { checked, fixture, freshPath, saved } from '../../../test/server/questionFiles';

const clean = fixture('clean.csv');
const [header, ...rows] = parse(clean);
const expected = await checked(saved('q.csv', clean));
const joined = (table, separator = ',') =>
  table
    .map((cells) => cells.map((cell) => `"${cell.replaceAll('"', '""')}"`).join(separator))
    .join('\n');

async function workbook(fill) {
  const [book, file] = [new ExcelJS.Workbook(), freshPath('q.xlsx')];
  fill(book);
  await book.xlsx.writeFile(file);
  return file;
}

it('reads the clean sheet', () => {
  assert.deepEqual([expected.keys, expected.errors, expected.warnings], ['ABCD', '', '']);
  assert.equal(expected.questions[1].stem, 'Which are ketone bodies?\nI. Acetone\nII. Lactate');
  assert.deepEqual(expected.questions[3].choices, ['0.50', '> 5', '95%', '1.50']);
  assert.deepEqual(expected.questions.map(({ section, topic }) => `${section} ${topic}`).slice(2), [
    'BioBiochem 2B',
    'ChemPhys 4A',
  ]);
});

for (const [name, content, encoding] of [
  ['semicolons', joined([header, ...rows], ';')],
  ['tabs', joined([header, ...rows], '\t')],
  ['spaces after commas', joined([header, ...rows], ', ')],
  ['a BOM and CRLF', `\uFEFF${clean.replaceAll('\n', '\r\n')}`],
  ['a title and empty rows', `sep=,\nWeek 3; draft\n\n${clean}${',,,,,,,,,\n'.repeat(900)}`],
  [
    'other letter case',
    joined([header.map((cell) => cell.toUpperCase().replace(' ', '_')), ...rows]),
  ],
  ['columns reversed', joined([header, ...rows].map((cells) => cells.toReversed()))],
  ['the header repeated', joined([header, ...rows.toSpliced(2, 0, header)])],
  ['Windows-1252', iconv.encode(clean, 'windows-1252'), 'windows-1252'],
  ['UTF-16', iconv.encode(clean, 'utf-16'), 'utf-16'],
]) {
  it(`reads the same questions with ${name}`, async () => {
    const file = saved('q.csv', content);
    assert.deepEqual(await checked(file, { encoding }), expected);
    if (encoding) assert.match((await checked(file)).errors, /^file: .*--encoding/);
  });
}

it('refuses to garble UTF-8 under another encoding', async () => {
  assert.match(
    (await checked(saved('q.csv', clean), { encoding: 'windows-1252' })).errors,
    /is UTF-8/,
  );
});

it('reads every sheet of a workbook, and says which it left out', async () => {
  const result = await checked(
    await workbook((book) => {
      book.addWorksheet('Notes').addRow(['Fill in both weeks']);
      book.addWorksheet('Week 1').addRows([header, ...rows.slice(0, 2)]);
      book.addWorksheet('Week 2').addRows([['Week 2'], [], header, ...rows.slice(2)]);
    }),
  );
  assert.deepEqual(result.questions, expected.questions);
  assert.match(result.warnings, /^sheet "Notes": It holds no questions/);
});

it('reads a cell as the editor sees it', async () => {
  const water = {
    richText: [
      { text: 'pH<7 in H' },
      { text: '2', font: { vertAlign: 'subscript' } },
      { text: 'O?' },
    ],
  };
  const { questions, errors } = await checked(
    await workbook((book) => {
      const sheet = book.addWorksheet('Questions');
      sheet.addRows([header, [water, 0.95, 2.5, true, { formula: '1-1', result: 0 }, 'A', 'Why']]);
      sheet.addRow(['Which group?', { error: '#NAME?' }, 'x', 'y', 'z', 'A', 'Why']);
      sheet.getCell('B2').numFmt = '0%';
      sheet.getCell('C2').numFmt = '0.00';
    }),
  );
  assert.deepEqual(
    questions.map(({ stem, choices }) => [stem, ...choices]),
    [['pH<7 in H₂O?', '95%', '2.50', 'TRUE', '0']],
  );
  assert.match(errors, /^row 3: Cell B3 holds an error/);
});

it('reads six bare columns, and other layouts by --map', async () => {
  assert.equal(
    (await checked(saved('q.csv', 'Which wave?,P,Q,R,S,B\nWhich next?,P,Q,R,S,C'))).keys,
    'BC',
  );
  const map = ['key', 'stem', 'A', 'B', 'C', 'D'].map((field, index) => [
    field,
    `column${index + 1}`,
  ]);
  assert.equal((await checked(saved('q.csv', 'D,Which?,w,x,y,z,extra'), { map })).keys, 'D');

  const named = saved(
    'q.csv',
    'Item,Answer A,Answer B,Answer C,Answer D,Answer,Final\nWhich?,w,x,y,z,A,C',
  );
  assert.equal(
    (
      await checked(named, {
        map: [
          ['stem', 'Item'],
          ['key', 'final'],
        ],
      })
    ).keys,
    'C',
  );
  assert.match(
    (
      await checked(named, {
        map: [
          ['stem', 'Item'],
          ['key', 'fnal'],
        ],
      })
    ).warnings,
    /no column "fnal"/,
  );
});

it('refuses a file without a key column, or with an unclosed quotation mark', async () => {
  const keyless = await checked(
    saved('q.csv', 'Question;Choice_1;Choice_2;Choice_3;Choice_4;Block\nWhich?;w;x;y;z;1'),
  );
  assert.match(keyless.errors, /^file: There is no key column/);
  assert.match(
    (await checked(saved('q.csv', `${clean}"Open,w,x,y,z,A`))).errors,
    /Row 6 .*quotation marks/,
  );
});

it('reports every faulty row in one run, and keeps the rest', async () => {
  const lines = [
    ['Good?,w,x,y,z,,B,Why'],
    ['Five?,v,w,x,y,z,A,Why', 'this has 5'],
    ['Gap?,w,,y,z,,A,Why', 'Choice B is empty'],
    ['Two keys?,w,x,y,z,,"A, C",Why', 'Several choices'],
    ['No key?,w,x,y,z,,,Why', 'no key'],
    ['Key E?,w,x,y,z,,E,Why', 'names no choice'],
    ['A comma, unquoted?,w,x,y,z,,A,Why', 'more cells'],
    ['Spoiled?,#NAME?,x,y,z,,A,Why', 'took its text for a formula'],
    ['Unexplained?,w,x,y,z,,D,', 'no explanation'],
  ];
  const { keys, errors } = await checked(
    saved(
      'q.csv',
      ['Question,A,B,C,D,E,Answer,Explanation', ...lines.map(([line]) => line)].join('\n'),
    ),
  );
  assert.equal(keys, 'BD');
  assert.equal(errors.split('\n').length, 8);
  lines
    .slice(1)
    .forEach(([, fault], index) =>
      assert.match(errors, new RegExp(`row ${index + 3}: .*${fault}`)),
    );
});

it('makes one passage of a text repeated on its rows, and reads labels in words', async () => {
  const { questions, passages, errors } = await checked(
    saved(
      'q.csv',
      joined([
        ['Passage', 'Section', 'Topic', 'Skill', ...header.slice(0, 7)],
        [
          'A cart rolls.',
          'C/P',
          'Motion, force and energy',
          'Research design',
          ...rows[0].slice(0, 7),
        ],
        [' A  cart\nrolls.', 'chem-phys', '4b: Fluids', '2.0', ...rows[1].slice(0, 7)],
      ]),
    ),
  );
  assert.deepEqual(
    [errors, passages.map(({ section, body }) => [section, body])],
    ['', [['ChemPhys', 'A cart rolls.']]],
  );
  assert.deepEqual(
    questions.map((each) => [each.passageId, each.topic, each.reasoningSkill]),
    [
      [passages[0].id, '4A', 3],
      [passages[0].id, '4B', 2],
    ],
  );
});

it('reads a template with hints in its header and rows numbered in advance', async () => {
  const answers = [1, 2, 3, 4].map((number) => `Answer ${number} - keep it short`);
  const table = [
    [
      '',
      'Question - one line only',
      ...answers,
      'Correct answer(s) - give its number',
      'Explanation',
    ],
    ['1', 'Which?', ...'wxyz', '4', 'Why'],
    ['2'],
  ];
  const { keys, errors } = await checked(saved('q.csv', joined(table)));
  assert.deepEqual([keys, errors], ['D', '']);
});

it('does not take six columns under a header without choices for bare ones', async () => {
  const file = saved('q.csv', 'Id,Question,Level,Answer,Topic,Set\n1,Why?,easy,Heat,1A,B');
  assert.match((await checked(file)).errors, /^file: No header names a question column and its/);
});

it("does not take a passage's number, or a word for none, for its text", async () => {
  const read = (columns, cells) =>
    checked(
      saved('q.csv', `${columns},Question,A,B,C,D,Key,Explanation\n${cells},Which?,w,x,y,z,A,Why`),
    );
  assert.equal(
    (await read('Passage,Passage text', '1,A cart rolls.')).passages[0].body,
    'A cart rolls.',
  );
  assert.match(
    (await read('Passage', 'Passage 1')).errors,
    /passage "Passage 1" is not in this file/,
  );
  const { errors, passages } = await read('Passage,Image', 'N/A,none');
  assert.deepEqual([errors, passages], ['', []]);
});

it('prefers a column of the exact name to one with a hint', async () => {
  const file = saved('q.csv', 'Question (French),Question,A,B,C,D,Key\nLequel?,Which?,w,x,y,z,A');
  assert.equal((await checked(file)).questions[0].stem, 'Which?');
});
