/** Only the web has a document. */
export function useDocumentLanguage() {}
