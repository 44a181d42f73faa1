import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { PAGE_MARGIN_POINTS as MARGIN, PAGE_SIZE } from '@/constants/paper';

import type { Printer } from './types';

/** Only iOS reads these. Android takes its margins from the document's `@page` rule. */
const IOS_MARGINS = { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN };

/** WebKit draws no `@page` margin, yet subtracts it from the layout, which would enlarge the print. */
const IOS_PAGE_STYLE = '<style>@page { margin: 0; }</style>';

export const printer: Printer = {
  async printToPdf(html, fileName) {
    const { uri } = await printToFileAsync({
      html: Platform.OS === 'ios' ? html + IOS_PAGE_STYLE : html,
      // The library's default is US Letter.
      ...PAGE_SIZE,
      margins: IOS_MARGINS,
      // Without it, Android scales the document's text by the system's font size.
      textZoom: 100,
    });
    // The library picks a random name, and the recipient sees the name of the shared file.
    const namedFile = new File(Paths.cache, fileName);
    await new File(uri).move(namedFile, { overwrite: true });
    return namedFile.uri;
  },
  async removePdfs() {
    for (const entry of Paths.cache.list()) {
      if (entry.name.endsWith('.pdf')) entry.delete();
    }
  },
};
