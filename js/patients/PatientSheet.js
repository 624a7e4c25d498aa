import {useState} from 'react';
import {useAccount} from '../account/AccountProvider';
import {useStrings} from '../strings/LocalizationProvider';
import {Button} from '../ui/Button';
import {FormSheet} from '../ui/forms/FormSheet';
import {TextField} from '../ui/forms/TextField';
import {useSchemaForm} from '../ui/forms/useSchemaForm';
import {generateId} from '../utilities/generateId';
import {DuplicateWarning} from './DuplicateWarning';
import {buildPatientSchema} from './patientSchema';
import {useSavePatient} from './useSavePatient';

/** Edits patient, or adds one named initialName when patient is undefined. */
export function PatientSheet({patient, initialName = '', onSaved, onSelectDuplicate, onClose}) {
  const strings = useStrings();
  const {isReadOnly} = useAccount();
  const [id] = useState(() => patient?.id ?? generateId());
  const {control, formState, createSubmitHandler, getNextFieldProps} = useSchemaForm(
    buildPatientSchema(new Date().getFullYear()),
    {
      fullName: patient?.fullName ?? initialName,
      birthYear: String(patient?.birthYear ?? ''),
      reference: patient?.reference ?? '',
    },
  );
  const saveAction = useSavePatient(onSaved);
  const submitForm = createSubmitHandler(fields => saveAction.run({...patient, ...fields, id}));
  const fieldProps = {control, autoComplete: 'off', autoCorrect: false, disabled: isReadOnly};

  // The warning is in the footer, which stays visible when the keyboard leaves room for only one field.
  const footer = (
    <>
      <DuplicateWarning control={control} patientId={id} onSelectDuplicate={onSelectDuplicate} />
      <Button
        label={strings.patients.savePatient}
        isBusy={saveAction.isPending}
        disabled={isReadOnly}
        onPress={submitForm}
      />
    </>
  );

  return (
    <FormSheet
      title={patient ? strings.patients.editPatient : strings.patients.newPatient}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={footer}>
      <TextField
        {...fieldProps}
        name="fullName"
        label={strings.patients.fullName}
        autoCapitalize="words"
        autoFocus={!patient}
        {...getNextFieldProps('birthYear')}
      />
      <TextField
        {...fieldProps}
        name="birthYear"
        label={strings.patients.birthYear}
        hint={strings.patients.birthYearHint}
        inputMode="numeric"
        {...getNextFieldProps('reference')}
      />
      <TextField
        {...fieldProps}
        name="reference"
        label={strings.patients.reference}
        hint={strings.patients.referenceHint}
        autoCapitalize="characters"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </FormSheet>
  );
}
