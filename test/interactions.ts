import { fireEvent, screen, userEvent } from "@testing-library/react-native";

export function findButton(name: string | RegExp) {
  return screen.findByRole("button", { name });
}

/** Waits for the button named `name`, then presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await findButton(name));
}

export async function selectOption(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole("radio", { name }));
}

export async function selectTab(name: string): Promise<void> {
  await userEvent.press(screen.getByRole("tab", { name }));
}

/** Waits for the field labelled `label`, then replaces its text. */
export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
