/** Starts each test's `Date` at the local "2027-01-12T08:00". Time keeps running, and timers stay real. */
export function setUpClock(localDateTime: string): void {
  beforeEach(() => {
    jest.useFakeTimers({
      now: new Date(localDateTime),
      advanceTimers: true,
      doNotFake: [
        "cancelAnimationFrame",
        "cancelIdleCallback",
        "clearImmediate",
        "clearInterval",
        "clearTimeout",
        "hrtime",
        "nextTick",
        "performance",
        "queueMicrotask",
        "requestAnimationFrame",
        "requestIdleCallback",
        "setImmediate",
        "setInterval",
        "setTimeout",
      ],
    });
  });
  afterEach(() => jest.useRealTimers());
}

export function setClock(localDateTime: string): void {
  jest.setSystemTime(new Date(localDateTime));
}
