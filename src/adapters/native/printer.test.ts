import Print from 'react-native-print';
import { printer } from './printer';

jest.mock('react-native-print', () => ({ print: jest.fn() }));

it('prints a bare, unencoded path', async () => {
  await printer.printPdf('/cache/Level 2.pdf', 'Level 2');

  expect(Print.print).toHaveBeenCalledWith({
    filePath: '/cache/Level 2.pdf',
    jobName: 'Level 2',
  });
});
