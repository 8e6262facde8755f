/** The server's address or the browser keeps the app from starting. Each code has words in locales/. */
export class SetupError extends Error {
  constructor(readonly code: "no_address" | "invalid_address" | "insecure_address" | "second_tab") {
    super(code);
  }
}
