import { normalizeText } from '../text';

const MAX_QUOTED_LENGTH = 40;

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

/** Shortens a cell so that a message can quote it. */
export const abbreviateValue = value => normalizeText(value, MAX_QUOTED_LENGTH);

/** Creates an error about `value` on the 1-based `line` of a file. */
export const createLineError = (code, line, value, details = {}) =>
  new ImportError(code, { line, value: abbreviateValue(value), ...details });
