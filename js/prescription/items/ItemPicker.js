import {useState} from 'react';
import {useStrings} from '../../strings/LocalizationProvider';
import {Notice} from '../../ui/Notice';
import {QueryState} from '../../ui/QueryState';
import {SectionHeader} from '../../ui/SectionHeader';
import {CardSkeleton} from '../../ui/Skeleton';
import {useFieldValue, usePrescription} from '../form/PrescriptionContext';
import {useCatalogue} from '../form/useReferences';
import {CatalogueSheet} from './CatalogueSheet';
import {ItemTiles} from './ItemTiles';
import {suggestItems} from './suggestItems';
import {useOrderedItemNames} from './useOrderedItemNames';

function LabItems({lab, serviceItems, line, onSelect}) {
  const strings = useStrings();
  const [isListOpen, setIsListOpen] = useState(false);
  const suggestions = suggestItems(serviceItems, line, useOrderedItemNames(lab.id));
  const title = strings.prescription.fromLab(lab.name);
  const listAction = {label: strings.prescription.allItems(serviceItems.length), onPress: () => setIsListOpen(true)};
  const tileProps = {currency: lab.currency, selectedId: line.serviceItemId, onSelect: selectItem};

  function selectItem(serviceItem) {
    setIsListOpen(false);
    onSelect(serviceItem);
  }

  return (
    <>
      <SectionHeader title={title} action={suggestions.length < serviceItems.length && listAction} />
      <ItemTiles role="radiogroup" aria-label={title} serviceItems={suggestions} {...tileProps} />
      {isListOpen && (
        <CatalogueSheet
          title={lab.name}
          serviceItems={serviceItems}
          groupKind={line.groupKind}
          onClose={() => setIsListOpen(false)}
          {...tileProps}
        />
      )}
    </>
  );
}

/** Offers the items of the form's lab for line: a few suggestions, and the whole catalogue in a sheet. */
export function ItemPicker({line, onSelect}) {
  const strings = useStrings();
  const {lab} = usePrescription().references;
  const catalogueQuery = useCatalogue(useFieldValue('labId'));

  if (lab === null || catalogueQuery.data?.length === 0) {
    const message = lab === null ? strings.validation['lab-unavailable'] : strings.prescription.emptyCatalogue;
    return <Notice tone="warning" icon="information-outline" message={message} />;
  }
  return (
    <QueryState query={{...catalogueQuery, data: lab && catalogueQuery.data}} skeleton={<CardSkeleton height={114} />}>
      {serviceItems => <LabItems lab={lab} serviceItems={serviceItems} line={line} onSelect={onSelect} />}
    </QueryState>
  );
}
