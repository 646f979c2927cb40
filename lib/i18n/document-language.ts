/** Only a browser has a document. */
export function setDocumentLanguage(_languageCode: string): void {}
