// Why the stored rows rule out a read or write. The HTTP error handler gives each its status and code.

export class InvalidCursorError extends Error {}

export class RowNotFoundError extends Error {}

/** The id belongs to another company or store. */
export class ForeignRowError extends Error {}

export class DuplicateRowError extends Error {}

export class StaleVersionError extends Error {
  constructor(baseVersion, version) {
    super(`baseVersion is ${baseVersion}, but the stored version is ${version}`);
    this.details = { version };
  }
}
