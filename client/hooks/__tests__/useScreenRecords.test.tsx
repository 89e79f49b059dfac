import { NavigationContext } from "@react-navigation/native";
import { act, renderHook } from "@testing-library/react-native";

import { useRecordStore } from "@/stores/recordStore";

import { useScreenRecords } from "../useScreenRecords";

function renderOnScreen({ isFocused }) {
  const navigation = {
    isFocused: () => isFocused,
    addListener: jest.fn(() => jest.fn()),
  };
  const { result } = renderHook(
    () => useScreenRecords((state) => state.hasLoadedCards),
    {
      wrapper: ({ children }) => (
        <NavigationContext value={navigation}>{children}</NavigationContext>
      ),
    },
  );
  const [, emitFocus] = navigation.addListener.mock.lastCall;
  return { result, emitFocus };
}

function changeStore() {
  act(() => useRecordStore.setState({ hasLoadedCards: true }));
}

beforeEach(() => {
  jest.useFakeTimers();
  useRecordStore.setState(useRecordStore.getInitialState());
});
afterEach(() => jest.useRealTimers());

it("updates a focused screen at once", () => {
  const { result } = renderOnScreen({ isFocused: true });

  changeStore();

  expect(result.current).toBe(true);
});

it("updates a covered screen after a delay", () => {
  const { result } = renderOnScreen({ isFocused: false });

  changeStore();
  expect(result.current).toBe(false);
  act(() => jest.runOnlyPendingTimers());

  expect(result.current).toBe(true);
});

it("updates a covered screen when it regains the focus", () => {
  const { result, emitFocus } = renderOnScreen({ isFocused: false });
  changeStore();

  act(emitFocus);

  expect(result.current).toBe(true);
});
