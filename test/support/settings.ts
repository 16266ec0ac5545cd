import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from 'expo-router/testing-library';
import { createServicesWithRecords, createSettingsRecord } from '../fakes/records';
import { advanceTime, openAdultMenu, press, renderApp } from './app';

export function createServicesWithSettings(settings, otherRecords = []) {
  return createServicesWithRecords([createSettingsRecord(settings), ...otherRecords]);
}

export function renderAppWithSettings(settings, otherRecords = []) {
  return renderApp(createServicesWithSettings(settings, otherRecords));
}

export async function openSettings() {
  await openAdultMenu();
  await press(/^(Settings|Cài đặt)$/);
}

/** Leaves a screen that the Adult menu opened. */
export async function returnToChildMode() {
  await press(/^(Back|Quay lại)$/);
  await press(/^(Return to child mode|Về màn hình của bé)$/);
}

export async function chooseOption(pickerLabel, optionLabel) {
  await press(new RegExp(`^${pickerLabel}, `));
  const picker = screen.UNSAFE_getByType(Picker);
  const option = picker.props.children.find(({ props }) => props.label === optionLabel);
  fireEvent(picker, 'valueChange', option.props.value);
  await advanceTime();
  await press(/^(Done|Xong)$/);
}
