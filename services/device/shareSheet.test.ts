import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { shareSheet } from './shareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test("names a PDF's type for Android and for iOS", async () => {
  await shareSheet.shareFile('file:///report.pdf', 'application/pdf');

  expect(shareAsync).toHaveBeenCalledWith('file:///report.pdf', {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

test('shares text as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await shareSheet.shareText('Daily check, North façade');

  expect(share).toHaveBeenCalledWith({ message: 'Daily check, North façade' });
});
