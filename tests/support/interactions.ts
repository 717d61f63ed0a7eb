import { fireEvent, screen } from '@testing-library/react-native';

/** Waits for an enabled button with the accessible `name`, and presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

/** Waits for the field with `label`, and replaces its text. */
export async function fillField(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
