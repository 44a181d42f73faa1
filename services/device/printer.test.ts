import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { printer } from './printer';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

beforeEach(() => {
  jest.mocked(printToFileAsync).mockImplementation(async (options) => {
    const file = new File(Paths.cache, 'random-name.pdf');
    file.write(options?.html ?? '');
    return { uri: file.uri, numberOfPages: 1 };
  });
});

test("prints on A4 instead of the library's US Letter", async () => {
  await printer.printToPdf('<p>Report</p>', 'a4.pdf');

  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ width: 595, height: 842 }));
});

test('gives the PDF the name that the recipient sees', async () => {
  const uri = await printer.printToPdf('<p>Report</p>', 'Standfest-report.pdf');

  expect(uri).toBe(`${Paths.cache.uri}Standfest-report.pdf`);
});

test('replaces an earlier export of the same name', async () => {
  await printer.printToPdf('first', 'repeated.pdf');
  const uri = await printer.printToPdf('second', 'repeated.pdf');

  expect(await new File(uri).text()).toMatch(/^second/);
});

test("cancels the document's page margin only on iOS, where the printer sets it", async () => {
  const uri = await printer.printToPdf('<p>Report</p>', 'margins.pdf');

  expect((await new File(uri).text()).includes('@page { margin: 0; }')).toBe(Platform.OS === 'ios');
});

test('removes the exported PDFs and no other cached file', async () => {
  const pdf = new File(await printer.printToPdf('<p>Report</p>', 'removed.pdf'));
  const photo = new File(Paths.cache, 'picked.jpg');
  photo.write('photo');

  await printer.removePdfs();

  expect([pdf.exists, photo.exists]).toEqual([false, true]);
});
