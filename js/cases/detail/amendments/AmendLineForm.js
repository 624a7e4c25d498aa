import {CLOSED_STATUSES} from '../../../../functions/domain/caseStatus';
import {lineUpdatesSchema} from '../../../../functions/domain/prescription';
import {useAccount} from '../../../account/AccountProvider';
import {DesignDetailsFields} from '../../../restorations/DesignDetailsFields';
import {ShadeCard} from '../../../restorations/ShadeCard';
import {useStrings} from '../../../strings/LocalizationProvider';
import {useToothFormatters} from '../../../teeth/useToothFormatters';
import {Button} from '../../../ui/Button';
import {Card} from '../../../ui/Card';
import {TextField} from '../../../ui/forms/TextField';
import {useDiscardGuard} from '../../../ui/forms/useDiscardGuard';
import {useSchemaForm} from '../../../ui/forms/useSchemaForm';
import {Notice} from '../../../ui/Notice';
import {Screen} from '../../../ui/screen/Screen';
import {ScrollContent} from '../../../ui/screen/ScrollContent';
import {StackHeader} from '../../../ui/screen/StackHeader';
import {useIdempotentAction} from '../../../ui/useIdempotentAction';
import {joinDetails} from '../../../utilities/joinDetails';
import {amendCase} from '../caseDetailActions';

export function AmendLineForm({labCase, line}) {
  const strings = useStrings();
  const texts = strings.caseDetail.amendment;
  const {formatTeeth} = useToothFormatters();
  const {isReadOnly} = useAccount();
  const {shade, materialDetail, details, restorationType} = line;
  const isClosed = CLOSED_STATUSES.includes(labCase.status);
  const form = useSchemaForm(lineUpdatesSchema, {shade, materialDetail, details});
  const {discardSheet, closeScreen} = useDiscardGuard(form.formState.isDirty);
  const amendAction = useIdempotentAction(amendCase, {onSuccess: closeScreen});
  const submitForm = form.createSubmitHandler(lineUpdates =>
    amendAction.run({caseId: labCase.id, lineId: line.id, lineUpdates}),
  );

  return (
    <Screen
      header={
        <StackHeader
          title={texts.title}
          subtitle={joinDetails(formatTeeth(line.teeth), line.itemName, labCase.patientName)}
        />
      }
      footer={
        <Button
          label={texts.confirm}
          isBusy={amendAction.isPending}
          disabled={isReadOnly || isClosed}
          onPress={submitForm}
        />
      }>
      <ScrollContent>
        {isClosed ? (
          <Notice tone="warning" icon="lock-outline" message={strings.errors['case-closed']} />
        ) : (
          <Notice icon="information-outline" message={texts.message(labCase.labName)} />
        )}
        <ShadeCard control={form.control} restorationType={restorationType} />
        <Card>
          <TextField
            control={form.control}
            name="materialDetail"
            label={strings.restorations.fields.materialDetail}
            multiline
          />
        </Card>
        <DesignDetailsFields control={form.control} restorationType={restorationType} />
      </ScrollContent>
      {discardSheet}
    </Screen>
  );
}
