import assert from 'node:assert/strict';
import { it } from 'node:test';
import { saved } from '../../test/server/questionFiles';
import { namedAccounts } from './roster';

const read = (content) => namedAccounts([], saved('roster.csv', content));

it('reads a name whole, however a spreadsheet saved it', async () => {
  for (const content of [
    '\uFEFFEmail,Name\r\nAda@School.test ,"Peña, Ada"\r\n,\r\n',
    'email;name\nada@school.test;Peña, Ada\n',
    Buffer.from('\uFEFFada@school.test\tPeña, Ada\r\n', 'utf16le'),
  ]) {
    assert.deepEqual(await read(content), [{ email: 'ada@school.test', displayName: 'Peña, Ada' }]);
  }
});

it('refuses a file whose names would come out garbled', async () => {
  await assert.rejects(read(Buffer.from('ada@school.test,Peña', 'latin1')), /Save it as UTF-8/);
});
