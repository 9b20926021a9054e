/** A transient database failure. The statement may or may not have been committed. */
export class DatabaseUnavailableError extends Error {
  override readonly name = 'DatabaseUnavailableError';
  /** The SQLSTATE or the system error code of `cause`, if it has one. */
  readonly code: string | undefined;

  constructor(cause: Error & { code?: string }) {
    // The AggregateError for a host with several addresses has an empty message.
    super(cause.message || cause.code, { cause });
    this.code = cause.code;
  }
}
