/** Gives each test of the calling file its own fake clock and timers. */
export function installFakeTimers() {
  beforeEach(() => {
    // p-queue starts its next task through queueMicrotask.
    jest.useFakeTimers({
      now: Date.UTC(2027, 0, 8),
      doNotFake: ['queueMicrotask'],
    });
  });
  afterEach(() => {
    jest.useRealTimers();
  });
}
