import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressButton } from '../../support/render-app';

export function typeText(label: string, text: string) {
  return act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

export function chooseOption(name: string) {
  return act(async () => fireEvent.press(screen.getByRole('radio', { name })));
}

export function advanceTimers(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Opens the date or time picker of the control named `label`, and returns the picker's props. */
export async function openNativePicker(label: string) {
  const openAndroidPicker = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
  await pressButton(label);
  return Platform.OS === 'android'
    ? openAndroidPicker.mock.lastCall[0]
    : screen.UNSAFE_getByType(DateTimePicker).props;
}

export async function pickInstant(label: string, localDateTime: string) {
  const { onValueChange } = await openNativePicker(label);
  await act(async () => onValueChange({}, new Date(localDateTime)));
  if (Platform.OS === 'ios') await pressButton('Done');
}
