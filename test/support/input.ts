import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { advanceTime } from './app';

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function pressInDialog(title, name, role = 'button') {
  fireEvent.press(within(screen.getByLabelText(title)).getByRole(role, { name }));
  await advanceTime();
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** The mock ignores a gesture's duration; Playwright covers the thresholds. */
export async function fireLongPress(gestureTestId) {
  await act(async () => fireGestureHandler(getByGestureTestId(gestureTestId)));
  await advanceTime();
}

export async function chooseOption(pickerLabel, optionLabel) {
  await pressControl(new RegExp(`^${pickerLabel}, `));
  const picker = screen.UNSAFE_getByType(Picker);
  const option = picker.props.children.find(({ props }) => props.label === optionLabel);
  fireEvent(picker, 'valueChange', option.props.value);
  await advanceTime();
  await pressControl(/^(Done|Xong)$/);
}
