import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DeviceTimePicker } from '../../../src/services/device/DeviceTimePicker';
import { launchApp } from '../../support/renderApp';
import { getButton, openTab, pressButton, runExternally } from '../../support/screenActions';
import { createTestServices } from '../../support/testServices';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const PICKED_DATE = new Date('2023-01-01T22:15:00Z');

const openEveningPicker = async () => {
  await launchApp(createTestServices(), DeviceTimePicker);
  await openTab('Settings');
  await pressButton('Evening question: 21:00');
  return Platform.OS === 'ios'
    ? screen.UNSAFE_getByType(DateTimePicker).props
    : jest.mocked(DateTimePickerAndroid.open).mock.calls[0][0];
};

describe('the system time picker', () => {
  it('opens at the stored time', async () => {
    const { value, timeZoneName } = await openEveningPicker();

    expect([value.toISOString().slice(11, 16), timeZoneName]).toEqual(['21:00', 'UTC']);
  });

  it('stores the picked time', async () => {
    const { onValueChange } = await openEveningPicker();

    await runExternally(() => onValueChange({}, PICKED_DATE));
    if (Platform.OS === 'ios') await pressButton('Done');

    expect(getButton('Evening question: 22:15')).toBeOnTheScreen();
  });

  it('keeps the time when it is dismissed', async () => {
    const { onDismiss } = await openEveningPicker();

    await runExternally(
      Platform.OS === 'ios' ? () => fireEvent.press(getButton('Close')) : onDismiss,
    );

    expect(getButton('Evening question: 21:00')).toBeOnTheScreen();
  });
});
