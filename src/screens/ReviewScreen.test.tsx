import type { Draft } from '@stemlark/domain/changes';
import { screen } from '@testing-library/react-native';
import { answer, creation } from '../../test/app/device';
import { phoneWith, tap } from '../../test/app/renderSet';

const STARTED: Draft[] = [
  creation('s', ['q5', 'q6']),
  answer('s', 'q5', 0, true),
  answer('s', 'q6', 0),
];
const COMPLETED: Draft[] = [...STARTED, { entity: 'end', setId: 's' }];

beforeEach(() => jest.useFakeTimers());

test('a set that is still open can’t be reviewed', async () => {
  const { open, route } = await phoneWith(...STARTED);
  await open('Review', { setId: 's' });
  expect(route()?.name).toBe('Player');
  expect(screen.queryByText(/Correct/)).toBeNull();
});

test('it opens on the question asked for, and offers Omitted only when there are any', async () => {
  const { open, route } = await phoneWith(...COMPLETED);
  await open('Review', { setId: 's', filter: 'omitted', questionId: 'q6' });
  expect(screen.getByRole('radio', { name: 'All 2' })).toBeChecked();
  expect(screen.queryByText(/Omitted/)).toBeNull();
  expect(screen.getByText('Incorrect. The answer is B.')).toBeVisible();

  await tap('Practice this skill');
  expect(route()).toMatchObject({ name: 'Builder', params: { skills: ['sci1'] } });
});

test('flags can be changed, and an unflagged question stays in view', async () => {
  const { open } = await phoneWith(...COMPLETED);
  await open('Review', { setId: 's', filter: 'flagged' });
  expect(screen.getByText('Nothing flagged')).toBeVisible();
  await tap('Show all questions');
  await tap('Next');
  await tap('Flag');
  await tap('Flagged 1', 'radio');
  await tap('Flag');

  expect(screen.getByRole('radio', { name: 'Flagged 0' })).toBeChecked();
  expect(screen.getByText('Stem 6')).toBeVisible();
});

test('hidden answers are hidden in the navigator too, and a second try writes nothing', async () => {
  const { open, study } = await phoneWith(...COMPLETED);
  await open('Review', { setId: 's' });
  await tap('Hide answers');
  await tap('Question 1 of 2');
  await tap('Question 2, answered');
  expect(screen.queryByText(/Correct|answer is|Your answer/)).toBeNull();

  await tap('Second', 'radio');
  await tap('Check answer');
  expect(screen.getByText('Correct.')).toBeVisible();
  expect(study.store.getState().pending).toEqual([]);
  await tap('Hide answers');
  expect(screen.getByText('Incorrect. The answer is B.')).toBeVisible();
});

test('it says when the key was corrected after the answer', async () => {
  const { api, open } = await phoneWith(...COMPLETED);
  Object.assign(api.bank.questions[4]!, { version: 2, keyCorrectedIn: 2 });
  await open('Review', { setId: 's' });
  expect(screen.getByText(/key to this question was corrected/)).toBeVisible();
  await tap('Next');
  expect(screen.queryByText(/key to this question was corrected/)).toBeNull();
});
