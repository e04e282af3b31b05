import { render } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';
import { setPlatform } from 'test/native/platform';
import { PdfViewer } from './PdfViewer';

jest.mock('react-native-pdf', () => jest.fn(() => null));

function renderViewer(onPageChange = jest.fn()) {
  render(
    <PdfViewer
      path="/cache/50% done.pdf"
      backgroundColor="white"
      onPageChange={onPageChange}
      onError={jest.fn()}
    />,
  );
  return { libraryProps: jest.mocked(Pdf).mock.lastCall[0] };
}

it.each([
  ['android', 'file:///cache/50%25%20done.pdf'],
  ['ios', 'file:///cache/50%2525%20done.pdf'],
] as const)(
  'encodes a percent sign once for each decoding on %s',
  (platform, uri) => {
    setPlatform(platform);

    const { libraryProps } = renderViewer();

    expect(libraryProps.source).toEqual({ uri });
  },
);

it('reports the number of the visible page', () => {
  const onPageChange = jest.fn();
  const { libraryProps } = renderViewer(onPageChange);

  libraryProps.onPageChanged(2, 9);

  expect(onPageChange).toHaveBeenCalledWith(2);
});
