interface PrintableDocument {
  /** A complete HTML document. */
  html: string;
  /** The name of the PDF on a phone. A browser chooses its own. */
  fileName: string;
}

export interface PrintService {
  /** Offers `document` as a PDF in the share sheet, or opens the browser's print dialog on it. */
  printDocument(document: PrintableDocument): Promise<void>;
}
