const DEFAULT_DATE = '2027-01-08';

/** Sets the clock to noon on `date` in Malaysia. */
export function setToday(date: string) {
  jest.setSystemTime(Date.parse(`${date}T12:00:00+08:00`));
}

/**
 * Installs a new fake clock, so that no result depends on the date or the machine's speed. Requests
 * still complete. A timer fires only when `waitFor`, a `findBy` query or the test advances it.
 */
export function resetClock() {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  setToday(DEFAULT_DATE);
}
