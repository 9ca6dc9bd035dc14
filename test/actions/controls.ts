import { act, fireEvent, screen } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function openTab(name: string) {
  fireEvent.press(await screen.findByRole('tab', { name }));
}

export async function selectOption(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

/** Finds the switch by label: Testing Library's role query does not match Android's switch. */
export async function setSwitch(name: string, value: boolean) {
  fireEvent(await screen.findByLabelText(name), 'valueChange', value);
}

/** Replaces the text of a field, and waits for the form's asynchronous validation. */
export async function enterText(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await act(() => Promise.resolve(fireEvent.changeText(input, text)));
}

/** Presses a button, and waits for the form's asynchronous validation. */
export async function submitForm(buttonName: string) {
  const button = await screen.findByRole('button', { name: buttonName, disabled: false });
  await act(() => Promise.resolve(fireEvent.press(button)));
}
