import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

export const tabRole = Platform.select({ ios: 'button', android: 'tab' });

export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

export function pressTab(name) {
  return pressControl(name, tabRole);
}

export function findActiveTab(name) {
  return screen.findByRole(tabRole, { name, selected: true });
}

export async function enterText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}
