import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { Printer } from './types';

/** In points. The library's default is US Letter. */
const A4_SIZE = { width: 595, height: 842 };

/** Only iOS reads these. Android takes its margins from the document's `@page` rule. */
const IOS_MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

export const printer: Printer = {
  async printToPdf(html, fileName) {
    // Without `textZoom`, Android scales the document's text by the system's font size.
    const { uri } = await printToFileAsync({ html, ...A4_SIZE, margins: IOS_MARGINS, textZoom: 100 });
    // The library picks a random name, and the recipient sees the name of the shared file.
    const namedFile = new File(Paths.cache, fileName);
    await new File(uri).move(namedFile, { overwrite: true });
    return namedFile.uri;
  },
};
