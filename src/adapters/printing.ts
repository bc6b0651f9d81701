import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';

import type { FileService } from '@/services/files';
import type { PrintService } from '@/services/printing';

// Sizes are in points.
const LETTER_SIZE = { width: 612, height: 792 };
const A4_SIZE = { width: 595, height: 842 };
const LETTER_REGIONS = ['US', 'CA'];

/** Only iOS reads this option. Android takes the margins from the document's `@page` rule. */
const PAGE_MARGINS = { top: 45, right: 45, bottom: 45, left: 45 };

export function createPrintService(files: FileService): PrintService {
  return {
    async printDocument({ html, fileName }) {
      const { regionCode } = getLocales()[0];
      const pageSize = LETTER_REGIONS.includes(regionCode ?? '') ? LETTER_SIZE : A4_SIZE;
      const { uri } = await printToFileAsync({ html, ...pageSize, margins: PAGE_MARGINS });
      await files.copyFromUri(uri, 'exports', fileName);
      await files.shareFiles([fileName], 'application/pdf');
    },
  };
}
