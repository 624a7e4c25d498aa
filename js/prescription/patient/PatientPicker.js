import {useCallback, useState} from 'react';
import {NoPatientResults} from '../../patients/NoPatientResults';
import {PatientList} from '../../patients/PatientList';
import {PatientRow} from '../../patients/PatientRow';
import {PatientSheet} from '../../patients/PatientSheet';
import {usePatientSearch} from '../../patients/usePatientSearch';
import {useStrings} from '../../strings/LocalizationProvider';
import {SearchField} from '../../ui/forms/SearchField';
import {Icon} from '../../ui/Icon';
import {QueryState} from '../../ui/QueryState';
import {SectionHeader} from '../../ui/SectionHeader';
import {FormFieldError} from '../form/FormFieldError';
import {useFieldValue} from '../form/PrescriptionContext';
import {StepNotices} from '../layout/StepBody';
import {EmptyPickerCard} from './EmptyPickerCard';

const SELECTED_ROW_PROPS = {hasChevron: false, trailing: <Icon name="check-circle" size={20} color="primary" />};

/** header is hidden during a search, so that the results fit above the keyboard. */
export function PatientPicker({listRef, header, onSelect}) {
  const strings = useStrings();
  const patientId = useFieldValue('patientId');
  const [searchText, setSearchText] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const search = usePatientSearch(searchText);
  const hasNoPatients = !search.isSearching && search.data?.length === 0;
  const hasNoMatches = search.isSearching && search.data?.length === 0;
  const addAction = {label: strings.patients.newPatient, onPress: () => setIsAdding(true)};

  const selectPatient = useCallback(
    patient => {
      setIsAdding(false);
      setSearchText('');
      onSelect(patient);
    },
    [onSelect],
  );

  const renderPatient = patient => (
    <PatientRow patient={patient} onPress={selectPatient} {...(patient.id === patientId && SELECTED_ROW_PROPS)} />
  );

  const listHeader = (
    <>
      <StepNotices />
      {!search.isSearching && header}
      <SectionHeader title={strings.prescription.patient} action={!hasNoPatients && addAction} />
      {hasNoPatients ? (
        <EmptyPickerCard icon="account-outline" {...strings.patients.empty} action={addAction} />
      ) : (
        <SearchField label={strings.patients.searchLabel} value={searchText} onChangeText={setSearchText} />
      )}
      <FormFieldError name="patientId" />
      <QueryState query={search}>
        {() => hasNoMatches && <NoPatientResults searchText={searchText} search={search} />}
      </QueryState>
    </>
  );

  return (
    <>
      <PatientList ref={listRef} search={search} header={listHeader} renderPatient={renderPatient} />
      {isAdding && (
        <PatientSheet
          initialName={searchText.trim()}
          onSaved={selectPatient}
          onSelectDuplicate={selectPatient}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
