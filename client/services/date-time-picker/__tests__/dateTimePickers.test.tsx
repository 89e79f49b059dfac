import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";

import { AndroidDateTimePicker } from "../AndroidDateTimePicker";
import { IosDateTimePicker } from "../IosDateTimePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "NativePicker",
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageTag: "en-GB" }],
  getCalendars: () => [{ uses24hourClock: true }],
}));

const props = {
  mode: "time",
  title: "Start time",
  value: new Date(2027, 2, 4, 8, 0),
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
} as const;
const picked = new Date(2027, 2, 4, 9, 30);
const changeEvent = {
  nativeEvent: { timestamp: picked.getTime(), utcOffset: 0 },
};

beforeEach(() => jest.clearAllMocks());

describe("IosDateTimePicker", () => {
  it("confirms the selection on Done", () => {
    render(<IosDateTimePicker {...props} />);

    fireEvent(
      screen.getByTestId("native-picker"),
      "valueChange",
      changeEvent,
      picked,
    );
    fireEvent.press(screen.getByRole("button", { name: "Done" }));

    expect(props.onConfirm.mock.calls).toEqual([[picked]]);
  });

  it("discards the selection on Cancel", () => {
    render(<IosDateTimePicker {...props} />);

    fireEvent(
      screen.getByTestId("native-picker"),
      "valueChange",
      changeEvent,
      picked,
    );
    fireEvent.press(screen.getByRole("button", { name: "Cancel" }));

    expect(props.onCancel).toHaveBeenCalled();
    expect(props.onConfirm).not.toHaveBeenCalled();
  });
});

describe("AndroidDateTimePicker", () => {
  const openDialog = jest.mocked(DateTimePickerAndroid.open);

  it("opens one dialog across re-renders, with the device's clock format", () => {
    render(<AndroidDateTimePicker {...props} />);

    screen.rerender(
      <AndroidDateTimePicker {...props} value={picked} onConfirm={jest.fn()} />,
    );

    expect(openDialog.mock.calls).toMatchObject([
      [{ value: props.value, is24Hour: true }],
    ]);
  });

  it("passes the selection to the latest onConfirm", () => {
    const onConfirm = jest.fn();
    render(<AndroidDateTimePicker {...props} />);
    screen.rerender(<AndroidDateTimePicker {...props} onConfirm={onConfirm} />);

    openDialog.mock.lastCall?.[0].onValueChange?.(changeEvent, picked);

    expect(onConfirm).toHaveBeenCalledWith(picked);
  });

  it("closes the dialog on unmount", () => {
    render(<AndroidDateTimePicker {...props} />);

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith("time");
  });
});
