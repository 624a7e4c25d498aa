/** Creates a useAction handleError that shows each refusal in fieldNamesByErrorCode under its field. */
export function createFieldErrorHandler(form, fieldNamesByErrorCode) {
  return ({errorCode}) => {
    const fieldName = fieldNamesByErrorCode[errorCode];
    if (fieldName) {
      form.setError(fieldName, {message: errorCode}, {shouldFocus: true});
    }
    return Boolean(fieldName);
  };
}
