/** The same work may well succeed later. With no `fault`, it was turned away from a queue. */
export class DatabaseUnavailable extends Error {
  readonly code: string | undefined;

  constructor(readonly fault?: NodeJS.ErrnoException) {
    super(fault ? fault.message : "too much work is waiting for the database");
    this.code = fault?.code;
  }

  /** Drizzle wraps what a query throws. */
  static behind(error: unknown): DatabaseUnavailable | undefined {
    return [error, (error as Error | undefined)?.cause].find((one) => one instanceof DatabaseUnavailable);
  }
}
