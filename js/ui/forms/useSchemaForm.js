import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {triggerHaptic} from '../../../src/components/Haptics';

/**
 * Creates a react-hook-form form that validates with schema. It adds createSubmitHandler(onValid), which passes on
 * the parsed values, and getNextFieldProps(name), which makes a TextField's return key focus the field name.
 */
export function useSchemaForm(schema, defaultValues) {
  const form = useForm({resolver: zodResolver(schema), defaultValues});
  return {
    ...form,
    createSubmitHandler: onValid =>
      form.handleSubmit(
        values => onValid(values),
        () => triggerHaptic('error'),
      ),
    getNextFieldProps: name => ({
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(name),
    }),
  };
}
