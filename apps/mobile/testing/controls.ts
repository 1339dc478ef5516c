import { fireEvent, screen } from 'expo-router/testing-library';

/** Does not wait for the handler, which may itself be waiting for a dialog's answer. */
export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export const fill = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export const see = async (text: string | RegExp) => expect(await screen.findByText(text)).toBeOnTheScreen();
