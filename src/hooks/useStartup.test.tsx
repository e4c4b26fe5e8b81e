import { act, renderHook, waitFor } from '@testing-library/react-native';
import { createDevice } from '../../test/app/device';
import { createFakeApi } from '../../test/fake/fakeApi';
import { useStartup } from './useStartup';

function watchedServices() {
  const services = createDevice(createFakeApi().send).services();
  jest.spyOn(services, 'openDatabase');
  return services;
}

async function mount(services) {
  const hook = renderHook(() => useStartup(services));
  await waitFor(() => expect(hook.result.current[0]).not.toBeNull());
  return hook;
}

test('an app that Android mounts again carries on with the database it has open', async () => {
  const services = watchedServices();
  const first = await mount(services);
  const [runtime] = first.result.current;
  first.unmount();

  expect((await mount(services)).result.current[0] === runtime).toBe(true);
  expect(services.openDatabase).toHaveBeenCalledTimes(1);
});

test('a start that failed can be tried again', async () => {
  const services = watchedServices();
  services.openDatabase.mockRejectedValueOnce(new Error('The disk is full.'));
  const { result } = await mount(services);
  expect(result.current[0]).toBe('failed');

  act(result.current[1]);
  await waitFor(() => expect(result.current[0]?.services).toBe(services));
});
