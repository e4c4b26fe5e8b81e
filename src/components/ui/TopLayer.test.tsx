import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { creation } from '../../../test/app/device';
import { signedInDevice } from '../../../test/app/signedIn';
import { createFakeApi } from '../../../test/fake/fakeApi';
import { StudyContext } from '../../hooks/useStudy';
import { StudyAlerts } from '../sync/StudyAlerts';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { TopLayer, TopLayerSlot } from './TopLayer';

const ALERT = 'That was not saved';

async function failSaveUnderSheet() {
  const api = createFakeApi();
  const { device, app } = await signedInDevice(api, api.accounts.add('student@example.com').email);
  const page = (sheetOpen) => (
    <StudyContext value={app.study()}>
      <TopLayer value={<StudyAlerts />}>
        <Sheet visible={sheetOpen} title="Questions" onClose={jest.fn()}>
          <Text>In the sheet</Text>
        </Sheet>
        <TopLayerSlot />
      </TopLayer>
    </StudyContext>
  );
  render(page(false));
  screen.rerender(page(true));
  device.diskFull = true;
  await act(() => app.study().save(creation('s', ['q1'])));
  return { closeSheet: () => screen.rerender(page(false)) };
}

test('an alert is presented from inside the open sheet, which stays when it is dismissed', async () => {
  await failSaveUnderSheet();
  const [sheet] = screen.UNSAFE_getAllByType(Modal);
  expect(within(sheet).getByText('In the sheet')).toBeOnTheScreen();
  expect(within(sheet).getByText(ALERT)).toBeOnTheScreen();
  expect(screen.getAllByText(ALERT)).toHaveLength(1);

  fireEvent.press(screen.getByRole('button', { name: 'OK' }));
  expect(screen.queryByText(ALERT)).toBeNull();
  expect(screen.getByText('In the sheet')).toBeOnTheScreen();
});

test('an alert outlasts the sheet that it opened over', async () => {
  (await failSaveUnderSheet()).closeSheet();
  expect(screen.queryByText('In the sheet')).toBeNull();
  expect(screen.getByText(ALERT)).toBeOnTheScreen();
});
