import { BROKEN_RULES, fakeBackend, runSchedule } from '../../../test/simulation/schedule';

const seeds = (count) => Array.from({ length: count }, (_, index) => index + 1);

test('three devices lose nothing and end up alike, whatever befalls them', async () => {
  for (const seed of seeds(300)) {
    expect({ seed, faults: await runSchedule(seed, fakeBackend()) }).toEqual({ seed, faults: [] });
  }
});

test.each(BROKEN_RULES)('the checker finds lost work with %s', async (rule) => {
  const faults = [];
  for (const seed of seeds(30)) faults.push(...(await runSchedule(seed, fakeBackend(), rule)));
  expect(faults).toContainEqual(expect.stringContaining('should be'));
});
