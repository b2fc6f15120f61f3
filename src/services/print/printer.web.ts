import type { SafeHtml } from "./html";

const FRAME_ID = "print-frame";

/** The Web Share API needs a secure context, which a plain-HTTP LAN address is not. */
export const CAN_SHARE_DOCUMENTS: boolean = false;

/** Loads `page` in a hidden iframe. It stays attached, since mobile browsers print asynchronously. */
function loadFrame(page: SafeHtml): Promise<HTMLIFrameElement> {
  document.getElementById(FRAME_ID)?.remove();

  const frame = document.createElement("iframe");
  frame.id = FRAME_ID;
  frame.setAttribute("sandbox", "allow-same-origin allow-modals");
  frame.style.cssText = "position: fixed; width: 0; height: 0; border: 0; visibility: hidden";
  frame.srcdoc = page.markup;

  return new Promise((resolve) => {
    frame.addEventListener("load", () => resolve(frame), { once: true });
    document.body.append(frame);
  });
}

/** Prints from an iframe, because expo-print ignores its `html` option on the web. */
export async function printDocument(page: SafeHtml): Promise<void> {
  const frame = await loadFrame(page);
  frame.contentWindow?.print();
}

/** Opens the print dialog, from which the browser can save `page` as a PDF file. */
export async function shareDocument(page: SafeHtml): Promise<void> {
  await printDocument(page);
}
