/** A browser picks its voice and its fonts by this. */
export function declareLanguage(language: string): void {
  document.documentElement.lang = language;
}
