import { fireEvent, screen, within } from "@testing-library/react-native";

/** Enters "yyyy-MM-dd" or "HH:mm" in the open `FakeDateTimePicker` and confirms it. */
export async function pickDateTime(text: string): Promise<void> {
  const picker = within(await screen.findByTestId("date-time-picker"));
  fireEvent.changeText(picker.getByDisplayValue(/\d/), text);
  fireEvent.press(picker.getByRole("button", { name: "Done" }));
}
