import {TextInput} from 'react-native';

/** A text input that grows with its content. The return key inserts a line break, and never calls onSubmitEditing. */
export function MessageInput(inputProps) {
  return <TextInput multiline submitBehavior="newline" {...inputProps} />;
}
