import {
  act,
  fireEvent,
  renderHook,
  screen,
  waitFor,
} from "@testing-library/react-native";

import { useDictation } from "@/hooks/useDictation";
import { ServicesContext } from "@/hooks/useServices";
import {
  createFixedTextDictation,
  createPermissionDeniedDictation,
} from "@test/fakes/fakeDictation";
import { createFakeServices } from "@test/fakes/fakeServices";
import { fillField, pressButton } from "@test/interactions";
import { renderApp } from "@test/renderApp";

const NOTES_LABEL = "General notes";

async function renderEditor(services = {}) {
  const device = await renderApp({ services });
  await pressButton("New card");
  return device.services;
}

async function startNotesDictation(services = {}) {
  const { dictation } = await renderEditor(services);
  await pressButton("Dictate General notes");
  return dictation;
}

afterEach(() => jest.useRealTimers());

it("replaces the selection with the recognized text, verbatim", async () => {
  await renderEditor({ dictation: createFixedTextDictation("thirty mL") });
  await fillField(NOTES_LABEL, "Draw up some local");
  fireEvent(screen.getByLabelText(NOTES_LABEL), "selectionChange", {
    nativeEvent: { selection: { start: 8, end: 12 } },
  });

  await pressButton("Dictate General notes");

  expect(screen.getByLabelText(NOTES_LABEL)).toHaveDisplayValue(
    "Draw up thirty mL local",
  );
});

it("shows interim text and inserts it on stop", async () => {
  const dictation = await startNotesDictation();

  act(() => dictation.emitInterimText("Warm the room"));
  expect(screen.getByText("Warm the room")).toBeOnTheScreen();
  await pressButton("Stop dictating");

  expect(screen.getByLabelText(NOTES_LABEL)).toHaveDisplayValue(
    "Warm the room",
  );
  expect(screen.queryByText("Listening…")).not.toBeOnTheScreen();
});

it("listens in one field at a time", async () => {
  const dictation = await startNotesDictation();

  await pressButton("Dictate Music");
  expect(screen.getAllByText("Listening…")).toHaveLength(1);
  act(() => dictation.emitPhrase("Jazz"));

  expect(screen.getByLabelText("Music")).toHaveDisplayValue("Jazz");
  expect(screen.getByLabelText(NOTES_LABEL)).toHaveDisplayValue("");
});

it("stops when the screen is left", async () => {
  const dictation = await startNotesDictation();

  await pressButton("Cancel");

  await waitFor(() => expect(dictation.getSessionOptions()).toBeNull());
});

it("stops as soon as its sheet starts to close", async () => {
  const { dictation } = await renderEditor();
  await pressButton("Add items");
  await pressButton("Dictate search");

  fireEvent.press(screen.getByRole("button", { name: "Done" }));

  expect(dictation.getSessionOptions()).toBeNull();
});

it("stops when the app moves to the background", async () => {
  const { appState, dictation } = await renderEditor();
  await pressButton("Dictate General notes");

  await act(async () => appState.setIsForeground(false));

  expect(dictation.getSessionOptions()).toBeNull();
});

// Renders only the hook: fake timers would also run every frame of the indicator's endless animation.
it("stops after 8 seconds of silence", () => {
  jest.useFakeTimers();
  const services = createFakeServices();
  const { result } = renderHook(() => useDictation({ onPhrase: jest.fn() }), {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>{children}</ServicesContext>
    ),
  });

  act(() => result.current.startListening());
  act(() => jest.advanceTimersByTime(8000));

  expect(result.current).toMatchObject({
    status: "idle",
    errorReason: "no-speech",
  });
});

it.each([
  ["no-speech", "Didn’t hear anything"],
  ["unsupported", "Dictation isn’t available"],
  ["interrupted", "Dictation was interrupted"],
  ["failed", "Dictation stopped working"],
])("explains the error %s", async (reason, expectedText) => {
  const dictation = await startNotesDictation();

  act(() => dictation.emitError(reason));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("offers to download a missing model", async () => {
  const dictation = await startNotesDictation();
  jest.spyOn(dictation, "downloadModel");
  act(() => dictation.emitError("model-missing"));

  await pressButton("Download language");

  expect(dictation.downloadModel).toHaveBeenCalledTimes(1);
});

it("opens Settings from the permission hint", async () => {
  const openSettings = jest.fn();
  await startNotesDictation({
    dictation: createPermissionDeniedDictation(),
    openSettings,
  });

  await pressButton("Enable microphone in Settings");

  expect(openSettings).toHaveBeenCalledTimes(1);
});

it("accepts typing after the permission is denied", async () => {
  await startNotesDictation({ dictation: createPermissionDeniedDictation() });

  await fillField(NOTES_LABEL, "Typed");

  expect(screen.getByLabelText(NOTES_LABEL)).toHaveDisplayValue("Typed");
});
