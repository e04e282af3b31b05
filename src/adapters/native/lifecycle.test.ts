import { AppState } from 'react-native';
import { lifecycle } from './lifecycle';

it.each([
  [
    ['background', 'active'],
    [false, true],
  ],
  [
    ['inactive', 'background', 'inactive', 'active'],
    [false, true],
  ],
  [['inactive', 'active'], []],
] as const)('reports the app states %j as %j', (states, expectedReports) => {
  AppState.currentState = 'active';
  const reports: boolean[] = [];
  lifecycle.subscribe(isForeground => reports.push(isForeground));
  const [, onChange] = jest.mocked(AppState.addEventListener).mock.lastCall;

  for (const state of states) {
    AppState.currentState = state;
    onChange(state);
  }

  expect(reports).toEqual(expectedReports);
});
