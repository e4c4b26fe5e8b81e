import { INNER_SERIES, PERIODS } from './elements';

const rows = [...PERIODS, ...INNER_SERIES];
const group = (number: number) => PERIODS.flatMap((row) => row[number - 1]?.symbol ?? []).join(' ');

test('each of the 118 elements stands once, in rows of eighteen, with a mass', () => {
  const elements = rows.flat().filter((element) => element !== null);
  expect(elements).toHaveLength(118);
  expect(new Set(elements.map(({ symbol }) => symbol)).size).toBe(118);
  for (const row of rows) expect(row).toHaveLength(18);
  for (const { mass } of elements) expect(mass).toMatch(/^(\d+\.\d|\(\d+\))$/);
});

test('the groups line up', () => {
  expect(group(1)).toBe('H Li Na K Rb Cs Fr');
  expect(group(11)).toBe('Cu Ag Au Rg');
  expect(group(14)).toBe('C Si Ge Sn Pb Fl');
  expect(group(18)).toBe('He Ne Ar Kr Xe Rn Og');
});
