import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { setPlatform } from 'test/native/platform';
import { useAnnouncement } from './useAnnouncement';

const announceText = jest.mocked(
  AccessibilityInfo.announceForAccessibilityWithOptions,
);

function listAnnouncements() {
  return announceText.mock.calls.map(([text]) => text);
}

beforeEach(() => {
  announceText.mockClear();
  setPlatform('ios');
});

it('announces each new text once', () => {
  const { rerender } = renderHook(useAnnouncement);

  rerender('Enter a title.');
  rerender('Enter a title.');
  rerender(undefined);
  rerender('The title is too long.');

  expect(listAnnouncements()).toEqual([
    'Enter a title.',
    'The title is too long.',
  ]);
});

it('leaves the announcement to the live region on Android', () => {
  setPlatform('android');

  renderHook(() => useAnnouncement('Enter a title.'));

  expect(listAnnouncements()).toEqual([]);
});
