import { generatePDF } from 'react-native-html-to-pdf';
import { StorageFullError } from 'src/domain/errors';
import {
  fs,
  resetFileSystemMock,
  simulateFullDisk,
} from 'test/native/fileSystemLibraryMock';
import { describeEachPlatform } from 'test/native/platform';
import { pdfConverter } from './pdfConverter';

jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));

function setNumberOfPages(numberOfPages) {
  jest
    .mocked(generatePDF)
    .mockResolvedValue({ filePath: '/tmp/a.pdf', numberOfPages });
}

function convertHtml(paperSize: 'a4' | 'letter' = 'a4') {
  return pdfConverter.convertHtml('<p>Report</p>', paperSize);
}

beforeEach(() => {
  resetFileSystemMock();
  setNumberOfPages('3');
});

describeEachPlatform('convertHtml', () => {
  it.each([
    ['a4', 595, 841],
    ['letter', 612, 792],
  ] as const)(
    'prints %s on an unpadded white page of %d × %d pt',
    async (paperSize, width, height) => {
      await convertHtml(paperSize);

      expect(generatePDF).toHaveBeenLastCalledWith({
        html: '<p>Report</p>',
        width,
        height,
        padding: 0,
        bgColor: '#FFFFFF',
        shouldPrintBackgrounds: true,
        forceReset: true,
      });
    },
  );

  it('converts the page count from a string', async () => {
    expect(await convertHtml()).toEqual({ path: '/tmp/a.pdf', pageCount: 3 });
  });

  it('rejects a PDF without pages', async () => {
    setNumberOfPages('0');

    await expect(convertHtml()).rejects.toThrow('numberOfPages=0');
  });

  it('rejects when no file was written', async () => {
    fs.exists.mockResolvedValue(false);

    await expect(convertHtml()).rejects.toThrow('PDF is missing');
  });

  it('reports a missing file without free space as a full disk', async () => {
    fs.exists.mockResolvedValue(false);
    simulateFullDisk();

    await expect(convertHtml()).rejects.toThrow(StorageFullError);
  });
});
