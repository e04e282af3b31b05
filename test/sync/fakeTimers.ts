export function installFakeTimers() {
  // p-queue starts its next task through queueMicrotask.
  jest.useFakeTimers({
    now: Date.UTC(2027, 0, 8),
    doNotFake: ['queueMicrotask'],
  });
}
