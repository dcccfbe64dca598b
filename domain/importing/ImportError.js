/**
 * A refusal to import a file. The user's message is the translation
 * `importReport.errors.<code>`, interpolated with `details`.
 */
export class ImportError extends Error {
  constructor(code, details = {}) {
    super(`Import refused with code ${code}: ${JSON.stringify(details)}`);
    this.name = 'ImportError';
    this.code = code;
    this.details = details;
  }
}
