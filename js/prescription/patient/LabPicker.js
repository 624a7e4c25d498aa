import {useState} from 'react';
import {ConnectLabSheet} from '../../labs/ConnectLabSheet';
import {useConnectedLabs} from '../../labs/useConnectedLabs';
import {useStrings} from '../../strings/LocalizationProvider';
import {Icon} from '../../ui/Icon';
import {Column, Row} from '../../ui/Layout';
import {Notice} from '../../ui/Notice';
import {QueryState} from '../../ui/QueryState';
import {SectionHeader} from '../../ui/SectionHeader';
import {CardSkeleton} from '../../ui/Skeleton';
import {Text} from '../../ui/Text';
import {Tile} from '../../ui/Tile';
import {FormFieldError} from '../form/FormFieldError';
import {useFieldValue, usePrescription} from '../form/PrescriptionContext';
import {clearServiceItem} from '../lines/lineEdits';
import {EmptyPickerCard} from './EmptyPickerCard';

function LabTile({lab, isSelected, onPress}) {
  return (
    <Tile isSelected={isSelected} onPress={onPress}>
      <Row gap={10}>
        <Icon name="flask-outline" color={isSelected ? 'primary' : 'onSurfaceVariant'} />
        <Column isFlexible>
          <Text variant="subtitle">{lab.name}</Text>
        </Column>
        {isSelected && <Icon name="check-circle" size={20} color="primary" />}
      </Row>
    </Tile>
  );
}

export function LabPicker() {
  const strings = useStrings();
  const {form} = usePrescription();
  const labsQuery = useConnectedLabs();
  const selectedLabId = useFieldValue('labId');
  const [isConnecting, setIsConnecting] = useState(false);
  const [hasClearedItems, setHasClearedItems] = useState(false);
  const connectAction = {label: strings.labs.connectLab, onPress: () => setIsConnecting(true)};

  function selectLab(labId) {
    const lines = form.getValues('lines');
    if (labId !== selectedLabId && lines.some(line => line.serviceItemId)) {
      form.setValue('lines', lines.map(clearServiceItem));
      setHasClearedItems(true);
    }
    form.setValue('labId', labId);
    form.setValue('labName', labsQuery.data?.find(lab => lab.id === labId)?.name ?? '');
    form.clearErrors('labId');
    setIsConnecting(false);
  }

  function renderLabs(labs) {
    if (labs.length === 0) {
      return <EmptyPickerCard icon="flask-outline" {...strings.labs.empty} action={connectAction} />;
    }
    return (
      <Column gap={8} role="radiogroup" aria-label={strings.prescription.lab}>
        {labs.map(lab => (
          <LabTile key={lab.id} lab={lab} isSelected={lab.id === selectedLabId} onPress={() => selectLab(lab.id)} />
        ))}
      </Column>
    );
  }

  return (
    <>
      <SectionHeader title={strings.prescription.lab} action={labsQuery.data?.length > 0 && connectAction} />
      <QueryState query={labsQuery} skeleton={<CardSkeleton height={44} />}>
        {renderLabs}
      </QueryState>
      <FormFieldError name="labId" />
      {hasClearedItems && (
        <Notice role="alert" tone="warning" icon="information-outline" message={strings.prescription.itemsCleared} />
      )}
      {isConnecting && <ConnectLabSheet onConnected={selectLab} onClose={() => setIsConnecting(false)} />}
    </>
  );
}
