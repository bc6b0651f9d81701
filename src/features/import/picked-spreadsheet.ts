import type { Sheet } from '@/formats/spreadsheet/sheet';

export interface Spreadsheet {
  fileName: string;
  sheets: readonly Sheet[];
}

// Route parameters are strings, so the file passes from Settings to its preview through here.
let pickedSpreadsheet: Spreadsheet | null = null;

export function getPickedSpreadsheet(): Spreadsheet | null {
  return pickedSpreadsheet;
}

export function setPickedSpreadsheet(spreadsheet: Spreadsheet | null): void {
  pickedSpreadsheet = spreadsheet;
}
