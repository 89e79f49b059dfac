/** A failed read or write of the device's storage. */
export class StorageError extends Error {
  override readonly name = "StorageError";
  readonly operation: "read" | "write";

  constructor(operation: "read" | "write", message: string, cause?: unknown) {
    super(message, { cause });
    this.operation = operation;
  }
}

/** Awaits `request`, converting its failure to a `StorageError`. */
export async function wrapStorageError<Result>(
  operation: StorageError["operation"],
  request: Promise<Result>,
): Promise<Result> {
  try {
    return await request;
  } catch (error) {
    throw new StorageError(operation, `Storage ${operation} failed`, error);
  }
}
