import {useState} from 'react';
import {useAccount} from '../account/AccountProvider';
import {useStrings} from '../strings/LocalizationProvider';
import {Button} from '../ui/Button';
import {useDiscardGuard} from '../ui/forms/useDiscardGuard';
import {Screen} from '../ui/screen/Screen';
import {ScrollContent} from '../ui/screen/ScrollContent';
import {StackHeader} from '../ui/screen/StackHeader';
import {useAction} from '../ui/useAction';
import {generateId} from '../utilities/generateId';
import {saveServiceItem} from './catalogueActions';
import {ServiceItemAvailability} from './ServiceItemAvailability';
import {ServiceItemFields} from './ServiceItemFields';
import {useServiceItemForm} from './useServiceItemForm';

/** The screen that edits serviceItem, or creates an item when it is undefined. */
export function ServiceItemForm({serviceItem}) {
  const strings = useStrings();
  const {organization, isReadOnly} = useAccount();
  // The id is fixed before the first attempt, so that a retry cannot create a second item.
  const [id] = useState(() => serviceItem?.id ?? generateId());
  const form = useServiceItemForm(serviceItem, organization.currency);
  const {discardSheet, closeScreen} = useDiscardGuard(form.formState.isDirty);
  const saveAction = useAction(saveServiceItem, {onSuccess: closeScreen});
  const submitForm = form.createSubmitHandler(fields =>
    saveAction.run({...fields, ...(!serviceItem && {labId: organization.id, active: true}), id}),
  );

  return (
    <Screen
      header={<StackHeader title={serviceItem ? strings.catalogue.editItem : strings.catalogue.newItem} />}
      footer={
        <Button label={strings.common.save} isBusy={saveAction.isPending} disabled={isReadOnly} onPress={submitForm} />
      }>
      <ScrollContent>
        <ServiceItemFields form={form} currency={organization.currency} disabled={isReadOnly} />
        {serviceItem && (
          <ServiceItemAvailability serviceItem={serviceItem} disabled={isReadOnly} onDeleted={closeScreen} />
        )}
      </ScrollContent>
      {discardSheet}
    </Screen>
  );
}
