/**
 * Runs a task that nothing awaits and that a later trigger repeats. A failure
 * is logged, because the user has nothing to act on.
 */
export function runInBackground(
  taskName: string,
  task: () => Promise<unknown>,
): void {
  task().catch(error => console.warn(`${taskName} failed: ${error}`));
}
