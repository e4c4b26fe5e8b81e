/** npm run simulate -- [--schedules 10000] [--break RULE] */
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { BROKEN_RULES, fakeBackend, runSchedule } from './schedule';

const { values } = parseArgs({
  options: { schedules: { type: 'string', default: '10000' }, break: { type: 'string' } },
});
const options = z
  .object({ schedules: z.coerce.number().int().min(1), break: z.enum(BROKEN_RULES).optional() })
  .parse(values);

async function main() {
  let failed = 0;
  for (let seed = 1; seed <= options.schedules; seed++) {
    const [fault] = await runSchedule(seed, fakeBackend(), options.break);
    if (fault && ++failed <= 3) console.log(`Seed ${seed}: ${fault}`);
  }
  console.log(`${options.schedules - failed} passed, ${failed} failed`);
  process.exitCode = failed > 0 ? 1 : 0;
}

void main();
