import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { AppState, type AppStateStatus } from 'react-native';
import { answer, creation } from '../../test/app/device';
import { pass, phoneWith, tap } from '../../test/app/renderSet';
import * as visits from '../components/player/useVisit';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  lockAsync: jest.fn(async () => undefined),
  unlockAsync: jest.fn(async () => undefined),
}));

/** Discrete questions, whose keys are First, Second and Third. */
const QUESTIONS = ['q5', 'q6', 'q7'];
const TIMED = { timing: 'x1', timeLimitSec: 60 } as const;
const appListeners = new Set<(state: AppStateStatus) => void>();
const appGoes = (state: AppStateStatus) =>
  act(async () => appListeners.forEach((tell) => tell(state)));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appListeners.add(listener);
    return { remove: () => appListeners.delete(listener) };
  });
});

async function play(fields: Parameters<typeof creation>[2] = {}) {
  const phone = await phoneWith(creation('s', QUESTIONS, fields));
  await phone.open('Player', { setId: 's' });
  return phone;
}

async function pick(item: string) {
  await tap('More');
  await tap(item);
  await pass(0.05);
}

test('ten minutes in the background cost no time', async () => {
  const { set } = await play(TIMED);
  await pass(3);
  await appGoes('background');
  await pass(600);
  expect(set()).toMatchObject({ elapsedSec: 3, completedAt: null });

  await appGoes('active');
  await pass(1);
  expect(screen.getByRole('timer')).toHaveAccessibleName('0:56 left');
});

test('the clock stops under another screen, and Back saves it', async () => {
  const { set, navigation, route } = await play();
  expect(screen.queryByRole('timer')).toBeNull();
  await pass(2);
  await act(async () => navigation.navigate('TutorThread'));
  await pass(60);
  await act(async () => navigation.goBack());
  await pass(1);
  await act(async () => navigation.goBack());
  await pass(60);

  expect(route()?.name).toBe('Tabs');
  expect(set().elapsedSec).toBe(3);
});

test('ticks, and the saves and syncs between them, redraw only the timer', async () => {
  const drawn = jest.spyOn(visits, 'useVisit');
  const { study } = await play(TIMED);
  expect(drawn).toHaveBeenCalled();
  drawn.mockClear();
  await pass(12);
  await act(study.sync);

  expect(screen.getByRole('timer')).toHaveAccessibleName('0:48 left');
  expect(drawn).not.toHaveBeenCalled();
});

test('the next question waits out of sight, and a move uncovers that very drawing', async () => {
  await play();
  const drawn = (text: string) => screen.queryByText(text, { includeHiddenElements: true });
  const next = drawn('Stem 6');
  expect(next).not.toBeVisible();
  expect(drawn('Stem 7')).toBeNull();

  await tap('Next');
  expect(screen.getByText(/^Stem/) === next).toBe(true);
  await tap('Next');
  expect(drawn('Stem 5')).toBeNull();
});

test('pausing covers the question', async () => {
  await play(TIMED);
  await pick('Pause');
  await pass(600);
  expect(screen.queryByText('Stem 5')).toBeNull();

  await tap('Resume');
  expect(screen.getByText('Stem 5')).toBeVisible();
  expect(screen.getByRole('timer')).toHaveAccessibleName('1:00 left');
});

test('Tutor Mode runs past zero with one warning, and no longer offers Exam', async () => {
  const { set } = await play({ ...TIMED, mode: 'tutor' });
  await pass(60);
  expect(screen.getByText(/^Time is up/)).toBeVisible();
  await tap('OK');
  await pass(15);
  await tap('First', 'radio');

  expect(screen.queryByText(/^Time is up/)).toBeNull();
  expect(screen.getByText('+0:15')).toBeVisible();
  expect(set().status).toBe('in_progress');
  await tap('More');
  expect(screen.queryByText('Switch to Exam Mode')).toBeNull();
});

test('ending asks first and leads to what is left; after the last answer it reports 0 unanswered', async () => {
  const { set, route } = await play();
  await tap('First', 'radio');
  await tap('Flag');
  await pick('End set');
  expect(screen.getByText('2 unanswered')).toBeVisible();
  expect(screen.getByText('1 flagged')).toBeVisible();

  await tap('Go to unanswered');
  await tap('First', 'radio');
  await tap('Next');
  fireEvent.press(screen.getByRole('radio', { name: 'First' }));
  await tap('End set');
  expect(screen.getByText('0 unanswered')).toBeVisible();
  await tap('End set');
  expect(set().status).toBe('completed');
  expect(route()?.name).toBe('Results');
});

test('an answer that could not be written is not shown, and the Player does not move on', async () => {
  const { device, set } = await play();
  device.diskFull = true;
  fireEvent.press(screen.getByRole('radio', { name: 'Second' }));
  await tap('Next');

  expect(screen.getByText('That was not saved')).toBeVisible();
  expect(screen.getByText('Stem 5')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  expect(set().responses).toEqual([]);
});

test('a double tap on Check answer does not skip the explanation', async () => {
  const { route } = await play({ mode: 'tutor' });
  await tap('Second', 'radio');
  await tap('Check answer');
  await userEvent.press(screen.getByRole('button', { name: 'Next' }));
  expect(screen.getByText('Incorrect. The answer is A.')).toBeVisible();
  expect(screen.getByText('You: 0 of 1')).toBeVisible();

  await pass(1);
  await tap('Ask tutor');
  expect(route()).toMatchObject({ name: 'TutorThread', params: { questionId: 'q5' } });
});

test('switching to Tutor asks first, and only then does the navigator say right or wrong', async () => {
  await play();
  await tap('First', 'radio');
  await pick('Switch to Tutor Mode');
  expect(screen.getByText(/reveals and locks the 1 answer/)).toBeVisible();
  expect(screen.queryByText('Correct.')).toBeNull();

  await tap('Switch to Tutor Mode');
  await tap('Question 1 of 3');
  expect(screen.getByRole('button', { name: 'Question 1, correct' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Question 2, unanswered' })).toBeVisible();
});

test('it keeps the screen awake, offers the periodic table, and undoes a rotation on leaving', async () => {
  await play();
  expect(useKeepAwake).toHaveBeenCalled();
  await pick('Periodic table');
  expect(screen.getByLabelText('Chlorine, number 17, mass 35.5')).toBeVisible();
  await tap('Close');

  await pick('Rotate to landscape');
  expect(lockAsync).toHaveBeenCalledWith(OrientationLock.LANDSCAPE);
  expect(unlockAsync).not.toHaveBeenCalled();
  await tap('Save and leave');
  expect(unlockAsync).toHaveBeenCalled();
});

test('it opens where another device left off, and follows an end made there', async () => {
  const { study, open, otherDevice, route } = await phoneWith(creation('s', QUESTIONS, TIMED));
  const other = await otherDevice();
  await other.save(
    answer('s', 'q5', 0),
    { entity: 'time', setId: 's', questionId: 'q5', timeSpentSec: 20, elapsedSec: 20 },
    { entity: 'position', setId: 's', currentIndex: 2 },
  );
  await other.sync();
  await open('Player', { setId: 's' });
  expect(screen.getByText('Stem 7')).toBeVisible();
  expect(screen.getByRole('timer')).toHaveAccessibleName('0:40 left');

  await other.save({ entity: 'end', setId: 's' });
  await other.sync();
  await act(study.sync);
  expect(route()?.name).toBe('Results');
});

test.each(['s', 'unknown'])(
  'a deleted or unknown set (%s) leads to the list of sets',
  async (setId) => {
    const { open, route } = await phoneWith(creation('s', QUESTIONS), {
      entity: 'delete',
      setId: 's',
    });
    await open('Player', { setId });
    await tap('See your sets');
    expect(route()).toMatchObject({ name: 'Tabs', params: { screen: 'Sets' } });
  },
);

test('offline, a set that is not downloaded says so, and opens on reconnecting', async () => {
  const { device, study, open } = await phoneWith(creation('s', QUESTIONS));
  device.online = false;
  await open('Player', { setId: 's' });
  expect(screen.getByText('Download needed')).toBeVisible();

  device.online = true;
  await act(study.sync);
  await pass();
  expect(screen.getByText('Stem 5')).toBeVisible();
});
