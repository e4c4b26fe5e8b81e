import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { it } from 'node:test';
import sharp from 'sharp';
import { createTestDatabase } from '../../test/server/database';
import { freshPath, saved } from '../../test/server/questionFiles';

const bank = (args, DATABASE_URL = '') =>
  spawnSync(process.execPath, ['--import', 'tsx', 'server/cli/bank.ts', ...args], {
    encoding: 'utf8',
    env: { ...process.env, DATABASE_URL },
  });

it('prints one JSON object without a database, and exits 1 on an error', () => {
  const file = saved('q.csv', 'Item,A,B,C,D,Right\nWhich?,w,x,y,z,2');
  const { status, stdout } = bank([
    'check',
    file,
    ...'--json --topic 5a --skill 2 --key 1-based --map stem=Item,key=Right'.split(' '),
  ]);
  const {
    questions: [question],
    problems,
  } = JSON.parse(stdout);
  assert.deepEqual(
    [status, question.section, question.topic, question.correctIndex],
    [1, 'ChemPhys', '5A', 1],
  );
  assert.deepEqual(
    problems.map((problem) => [problem.file, problem.record, problem.severity]),
    [[file, 'row 2', 'error']],
  );
});

it('imports the template sheet', async (test) => {
  const database = await createTestDatabase();
  test.after(database.drop);
  const { status, stdout } = bank(['import', 'docs/import-template.csv'], database.url);
  assert.deepEqual(
    [status, stdout],
    [0, '0 errors, 0 warnings.\n3 added, 0 changed, 0 unchanged.\n'],
  );
});

it('draws pages of figures', async () => {
  const out = freshPath('pages');
  assert.match(
    bank(['figures', 'test/fixtures/import', '--out', out]).stdout,
    /1 figure on 1 page/,
  );
  assert.equal((await sharp(path.join(out, 'figures-1.png')).metadata()).width, 740);
});
