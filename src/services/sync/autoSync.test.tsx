import { answeredCount } from '@stemlark/domain/sets';
import { setImmediate } from 'node:timers/promises';
import { AppState } from 'react-native';
import { answer, creation } from '../../../test/app/device';
import { signedInDevice } from '../../../test/app/signedIn';
import { createFakeApi } from '../../../test/fake/fakeApi';
import { startAutoSync } from './autoSync';

jest.useFakeTimers();

test('leaving the app sends the last answer, though Android then stops every timer', async () => {
  const api = createFakeApi();
  const user = api.accounts.add('student@example.com');
  const study = (await signedInDevice(api, user.email)).app.study();
  await study.save(creation('s', ['q1']));
  const stop = startAutoSync(study);
  await setImmediate();

  AppState.addEventListener.mock.lastCall[1]('background');
  // The Player hears of it second, and saves then.
  await study.save(answer('s', 'q1', 0));
  await setImmediate();
  stop();
  expect(answeredCount(api.setsOf(user).get('s'))).toBe(1);
});
