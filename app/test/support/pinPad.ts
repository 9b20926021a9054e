import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from './testDevice';

export async function pressText(text: string) {
  fireEvent.press(screen.getByText(text));
  await act(() => advanceTime());
}

export function typePin(pin: string) {
  for (const digit of pin) {
    fireEvent.press(screen.getByText(digit));
  }
}

export async function choosePin(pin: string, repeatedPin = pin) {
  typePin(pin);
  await pressText('Continue');
  typePin(repeatedPin);
  await pressText('Save PIN');
}
