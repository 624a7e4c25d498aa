import {createContext, useContext} from 'react';
import {useWatch} from 'react-hook-form';

export const PrescriptionContext = createContext(null);

/** Returns {form, references, steps, draftWriter, syncNotice, isResumed}. An edit changes none of them. */
export function usePrescription() {
  return useContext(PrescriptionContext);
}

export function useFieldValue(name) {
  return useWatch({control: usePrescription().form.control, name});
}

/** Returns every line with only fieldNames, and does not re-render when another field of a line changes. */
export function useLineFields(fieldNames) {
  return useWatch({
    control: usePrescription().form.control,
    name: 'lines',
    compute: lines => lines.map(line => Object.fromEntries(fieldNames.map(name => [name, line[name]]))),
  });
}
