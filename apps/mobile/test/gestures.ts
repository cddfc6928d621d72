import { act, fireEvent, screen } from '@testing-library/react-native';

// Each waits for the validation or navigation that follows its event.

export async function typeInto(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(field, text));
}

export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  const button = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(button));
}
