import { answeredCount } from '@stemlark/domain/sets';
import { answer, creation } from '../../../test/app/device';
import { signedInDevice } from '../../../test/app/signedIn';
import { httpOver } from '../../../test/app/transport';
import { createFakeApi } from '../../../test/fake/fakeApi';
import { openApi } from './api';

afterEach(() => jest.useRealTimers());

test.each([
  [4999, 'unreachable'],
  [5000, 'timeout'],
])('a network error %i ms into a limit of 5000 means %s', async (waited, code) => {
  jest.useFakeTimers();
  const http = httpOver(async () => {
    jest.advanceTimersByTime(waited);
    throw new Error('Network Error');
  });
  await expect(openApi(http).request({ url: '/me', timeout: 5000 })).rejects.toMatchObject({
    code,
  });
});

test('a proxy’s maintenance page acknowledges nothing, even with status 200', async () => {
  const api = createFakeApi();
  const user = api.accounts.add('student@example.com');
  let send = api.send;
  const { app } = await signedInDevice(api, user.email, (request) => send(request));

  send = async () => ({ status: 200, body: '<h1>Back soon</h1>' });
  await app.study().save(creation('s', ['q1']));
  expect(await app.study().sync()).toBe(false);
  expect(app.state()).toMatchObject({ online: false, pending: [{ change: { setId: 's' } }] });

  send = api.send;
  await app.study().save(answer('s', 'q1', 0));
  await app.study().sync();
  expect(answeredCount(api.setsOf(user).get('s'))).toBe(1);
});
