import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, View } from 'react-native';
import App from '../../App';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import {
  createDeviceWithHabit,
  createTestDevice,
} from '../support/createTestDevice';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const TODAY_DOT = 'day-2026-06-01';
// The first use of a lazily loaded screen includes transforming it.
const LOAD_OPTIONS = { timeout: 60000 };

const renderApp = async (device, views) => {
  const runtime = {
    ...device,
    locale: { region: 'GB', uses24HourClock: () => true },
    views: { Gradient: View, DateTimeInput: View, ...views },
  };
  render(<App runtime={runtime} />);
  await act(async () => {});
};

const fireAndSettle = (...event) => act(async () => fireEvent(...event));

const performAction = (element, actionName) =>
  fireAndSettle(element, 'accessibilityAction', {
    nativeEvent: { actionName },
  });

test('a press on a dot completes its day', async () => {
  const { device } = await createDeviceWithHabit();
  await renderApp(device);
  await fireAndSettle(screen.getByTestId(TODAY_DOT), 'press');
  expect(screen.getByTestId(TODAY_DOT)).toBeChecked();
});

test('Android’s Back closes Day Detail and saves it', async () => {
  const { device, habitId } = await createDeviceWithHabit();
  await renderApp(device);
  await performAction(screen.getByTestId(TODAY_DOT), 'openDay');
  fireEvent.changeText(await screen.findByTestId('day-note'), 'Chapter 4');
  await fireAndSettle(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(screen.queryByTestId('day-note')).toBeNull();
  expect((await device.readEntry(habitId, '2026-06-01')).note).toBe(
    'Chapter 4',
  );
});

test('a screen-reader action moves a card', async () => {
  const { device } = await createDeviceWithHabit();
  await device.addHabit({ name: 'Walk' });
  await renderApp(device);
  await performAction(screen.getByLabelText('Reorder Read'), 'moveDown');
  expect(screen.getAllByTestId('habit-name')[0]).toHaveTextContent('Walk');
});

test('a build without Firebase settings says that sync is not set up', async () => {
  await renderApp(await createTestDevice());
  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  expect(
    await screen.findByText(/Sync is not set up/, {}, LOAD_OPTIONS),
  ).toBeOnTheScreen();
});

test('data from a newer version gets a calm message instead of an empty list', async () => {
  await renderApp(
    await createTestDevice({ storage: createMemoryStorage([['format', '2']]) }),
  );
  expect(screen.getByText('Your habits need a newer Amble')).toBeOnTheScreen();
});

test('a rendering error leads to a screen from which the app recovers', async () => {
  const consoleError = jest
    .spyOn(console, 'error')
    .mockImplementation(() => {});
  let isFaulty = true;
  const Gradient = props => {
    if (isFaulty) {
      throw new Error('Cannot draw');
    }
    return <View {...props} />;
  };
  const { device } = await createDeviceWithHabit();
  await renderApp(device, { Gradient });
  isFaulty = false;
  await fireAndSettle(screen.getByText('Try again'), 'press');
  expect(screen.getByTestId('habit-name')).toHaveTextContent('Read');
  consoleError.mockRestore();
});
