import { fireEvent, screen, userEvent } from "@testing-library/react-native";

/** Waits for the button named `name`, then presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole("button", { name }));
}

/** Waits for the field labelled `label`, then replaces its text. */
export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
