import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { it } from 'node:test';
import { createTestDatabase } from '../../test/server/database';
import { saved } from '../../test/server/questionFiles';

it('creates accounts from a roster, grants and revokes, and changes nothing on a mistake', async (t) => {
  const { url, drop } = await createTestDatabase();
  t.after(drop);
  const roster = saved('roster.csv', 'ada@school.test,"Okafor, Ada"\nben@school.test\n');

  function run(...args) {
    const options = { env: { ...process.env, DATABASE_URL: url }, encoding: 'utf8' };
    const { status, stdout, stderr } = spawnSync(
      process.execPath,
      ['--import', 'tsx', 'server/cli/accounts.ts', ...args],
      options,
    );
    return status === 0 ? stdout : `failed: ${stderr}`;
  }

  assert.match(run('create', '--file', roster), /2 created, 0 already there/);
  assert.match(run('create', 'cy@school.test', 'cy'), /^failed: "cy": Enter a valid email address/);
  assert.match(run('grant', '--file', roster, '--until', '2999-02-30'), /^failed: .*YYYY-MM-DD/);
  assert.match(
    run('grant', '--file', roster, '--until', '2999-06-30'),
    /active through 2999-06-30/,
  );
  assert.match(
    run('revoke', 'ada@school.test', 'cy@school.test'),
    /^failed: No account for cy@school.test/,
  );
  run('revoke', 'BEN@school.test');
  assert.match(
    run('list'),
    /^ada@school.test\tOkafor, Ada\tplan active through 2999-06-30\nben@school.test\tben\tplan ended \S+\n$/,
  );
});
