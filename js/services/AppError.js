/**
 * An error that the app can explain: errorCode selects the message in strings.errors.
 * isTransient means that the same request may succeed later; fieldErrors maps field paths to validation codes.
 */
export class AppError extends Error {
  constructor(errorCode, message, {isTransient = false, fieldErrors = null, cause} = {}) {
    super(message, {cause});
    this.name = 'AppError';
    this.errorCode = errorCode;
    this.isTransient = isTransient;
    this.fieldErrors = fieldErrors;
  }
}
