import {fireEvent, screen} from '@testing-library/react-native';

/** Waits for the control to be there and enabled. */
export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, {name, disabled: false}));
}

export async function fillIn(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function heading(name: string) {
  return screen.findByRole('heading', {name});
}
