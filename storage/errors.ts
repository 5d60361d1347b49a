export class StorageFullError extends Error {
  override readonly name = "StorageFullError";
}

/** The database could not be opened or migrated. Its file is left as it was. */
export class DatabaseOpenError extends Error {
  override readonly name = "DatabaseOpenError";

  constructor(cause: unknown) {
    super(`Database failed to open: ${String(cause)}`, { cause });
  }
}
