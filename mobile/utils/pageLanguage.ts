/** Android's screen reader tells the language from the script. */
export function declareLanguage(_language: string): void {}
