import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import type { SafeHtml } from "./html";

// In points. expo-print defaults to US Letter, and iOS ignores the margins of a CSS `@page` rule.
const A4_PAGE = { width: 595, height: 842, margins: { top: 36, right: 36, bottom: 36, left: 36 } };

export const CAN_SHARE_DOCUMENTS: boolean = true;

/** iOS rejects with this code when the user closes the print dialog without printing. */
function isPrintCancellation(error: unknown): boolean {
  return error instanceof Error && "code" in error && error.code === "ERR_PRINT_INCOMPLETE";
}

/** Opens the system print dialog for a page built by `renderPage`. */
export async function printDocument(page: SafeHtml): Promise<void> {
  try {
    await printAsync({ html: page.markup, ...A4_PAGE });
  } catch (error) {
    if (!isPrintCancellation(error)) throw error;
  }
}

/** Converts `page` to a PDF file and opens the system share sheet for it. */
export async function shareDocument(page: SafeHtml, dialogTitle?: string): Promise<void> {
  const { uri } = await printToFileAsync({ html: page.markup, ...A4_PAGE });
  await shareAsync(uri, { dialogTitle, mimeType: "application/pdf", UTI: "com.adobe.pdf" });
}
