export function getErrorMessage(strings, error) {
  return strings.errors[error.errorCode] ?? strings.errors.unexpected;
}

/** Translates a validation code from a schema, such as "too-long:120", or an errorCode that a form set on a field. */
export function getValidationMessage(strings, validationCode) {
  const [name, ...codeArguments] = validationCode.split(':');
  const message = strings.validation[name] ?? strings.errors[name] ?? strings.validation.invalid;
  return typeof message === 'function' ? message(...codeArguments.map(Number)) : message;
}
