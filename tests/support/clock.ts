const UNFAKED_APIS = ['nextTick', 'queueMicrotask', 'setImmediate'] as const;

let nowSpy: jest.SpyInstance | undefined;

afterEach(() => {
  nowSpy?.mockRestore();
  nowSpy = undefined;
});

/** Timers advance with real time, which msw needs, and a test can also advance them further. */
export function enableTimerControl() {
  jest.useFakeTimers({ advanceTimers: 1, doNotFake: [...UNFAKED_APIS] });
}

/** Requests still complete, and no timer fires unless the test advances it. */
export function freezeTimers() {
  jest.useFakeTimers({ doNotFake: [...UNFAKED_APIS] });
}

/** Shifts the clock to noon on `date` instead of freezing it, because timeouts read it too. */
export function setToday(date: string) {
  const getRealTime = Date.now;
  const offsetMs = Date.parse(`${date}T12:00:00+08:00`) - getRealTime();
  nowSpy = jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + offsetMs);
}
