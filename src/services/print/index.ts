export { html, type SafeHtml } from "./html";
export { CAN_SHARE_DOCUMENTS, printDocument, shareDocument } from "./printer";
export { renderPage, type PageOptions } from "./renderPage";
