import {useCallback, useContext, useRef, useState} from 'react';
import {useAccount} from '../account/AccountProvider';
import {useStrings} from '../strings/LocalizationProvider';
import {EmptyState} from '../ui/EmptyState';
import {SearchField} from '../ui/forms/SearchField';
import {QueryState} from '../ui/QueryState';
import {DetailParamsContext} from '../ui/screen/DetailParamsContext';
import {Screen} from '../ui/screen/Screen';
import {ScrollContent} from '../ui/screen/ScrollContent';
import {TabHeader} from '../ui/screen/TabHeader';
import {SectionHeader} from '../ui/SectionHeader';
import {SelectionOutline} from '../ui/SelectionOutline';
import {NoPatientResults} from './NoPatientResults';
import {PatientList} from './PatientList';
import {PatientRow} from './PatientRow';
import {PatientSheet} from './PatientSheet';
import {usePatientSearch} from './usePatientSearch';

function SelectablePatientRow({patient, onPress}) {
  const isSelected = useContext(DetailParamsContext)?.patientId === patient.id;
  return (
    <>
      <PatientRow patient={patient} aria-current={isSelected} onPress={onPress} />
      {isSelected && <SelectionOutline />}
    </>
  );
}

export function PatientsScreen({navigation}) {
  const strings = useStrings();
  const {organization, isReadOnly} = useAccount();
  const [searchText, setSearchText] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const listRef = useRef(null);
  const search = usePatientSearch(searchText);
  const hasNoPatients = search.data?.length === 0 && !search.isSearching;
  const hasNoMatches = search.data?.length === 0 && search.isSearching;
  const openPatient = useCallback(({id}) => navigation.navigate('PatientHistory', {patientId: id}), [navigation]);
  const newPatientAction = {
    label: strings.patients.newPatient,
    icon: 'plus',
    disabled: isReadOnly,
    onPress: () => setIsAdding(true),
  };

  function changeSearchText(text) {
    setSearchText(text);
    listRef.current?.scrollToTop({animated: false});
  }

  function showSavedPatient() {
    setIsAdding(false);
    changeSearchText('');
  }

  function openDuplicate(patient) {
    setIsAdding(false);
    openPatient(patient);
  }

  return (
    <Screen
      header={<TabHeader overline={organization.name} title={strings.patients.title} />}
      toolbar={
        !hasNoPatients && (
          <SearchField label={strings.patients.searchLabel} value={searchText} onChangeText={changeSearchText} />
        )
      }
      floatingAction={!hasNoPatients && newPatientAction}>
      <QueryState query={search}>
        {patients =>
          patients.length > 0 && (
            <PatientList
              ref={listRef}
              search={search}
              header={<SectionHeader title={search.isSearching ? strings.patients.matches : strings.patients.recent} />}
              renderPatient={patient => <SelectablePatientRow patient={patient} onPress={openPatient} />}
            />
          )
        }
      </QueryState>
      {hasNoPatients && (
        <EmptyState icon="account-multiple-outline" {...strings.patients.empty} action={newPatientAction} />
      )}
      {hasNoMatches && (
        <ScrollContent hasFloatingAction>
          <NoPatientResults searchText={searchText} search={search} />
        </ScrollContent>
      )}
      {isAdding && (
        <PatientSheet
          initialName={hasNoMatches ? searchText : ''}
          onSaved={showSavedPatient}
          onSelectDuplicate={openDuplicate}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}
