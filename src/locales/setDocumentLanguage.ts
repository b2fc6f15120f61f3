/** No-op on Android and iOS, which have no HTML document. */
export function setDocumentLanguage(_language: string): void {}
