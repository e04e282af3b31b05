import * as geometry from './geometry';
import * as hitTesting from './hitTesting';
import * as markDrag from './markDrag';
import * as markEditing from './markEditing';
import * as markPath from './markPath';
import * as photoFrame from './photoFrame';

// Jest and the browser have one thread, so they run any function from a
// worklet. On a phone, such a call crashes the app.

const UI_THREAD_EXPORTS = {
  ...geometry,
  ...hitTesting,
  ...markDrag,
  ...markEditing,
  ...markPath,
  ...photoFrame,
};

/** Follows the closures that the worklets Babel plugin records. */
function listUnavailableValues(name: string, value: unknown): string[] {
  if (typeof value !== 'function') {
    return value === undefined ? [name] : [];
  }
  if (!('__workletHash' in value)) {
    return [`${name} (${value.name})`];
  }
  const closure = '__closure' in value ? (value.__closure as object) : {};
  return Object.entries(closure).flatMap(([key, captured]) =>
    listUnavailableValues(`${name} > ${key}`, captured),
  );
}

it('calls only worklets from the functions that run on the UI thread', () => {
  const names = Object.entries(UI_THREAD_EXPORTS).flatMap(([name, value]) =>
    listUnavailableValues(name, value),
  );

  expect(names).toEqual([]);
});
