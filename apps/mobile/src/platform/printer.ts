import { PAGE_MARGIN_POINTS, type Printer } from '@saidso/core/ports/printer';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { deleteIfExists } from './file-source';

const MARGINS = {
  top: PAGE_MARGIN_POINTS,
  right: PAGE_MARGIN_POINTS,
  bottom: PAGE_MARGIN_POINTS,
  left: PAGE_MARGIN_POINTS,
};

export const printer: Printer = {
  async printToPdf(html) {
    const { uri } = await printToFileAsync({ html, margins: MARGINS });
    const file = new File(uri);
    try {
      return await file.bytes();
    } finally {
      deleteIfExists(file);
    }
  },
};
