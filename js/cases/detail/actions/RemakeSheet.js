import * as z from 'zod';
import {REMAKE_REASONS} from '../../../../functions/domain/prescription';
import {useStrings} from '../../../strings/LocalizationProvider';
import {TileField} from '../../../ui/forms/TileField';
import {useSchemaForm} from '../../../ui/forms/useSchemaForm';
import {useAction} from '../../../ui/useAction';
import {buildOptions} from '../../../utilities/buildOptions';
import {CaseActionSheet} from './CaseActionSheet';
import {useCopyCase} from './useCopyCase';

const remakeSchema = z.object({remakeReason: z.enum(REMAKE_REASONS, 'required')});

export function RemakeSheet({labCase, queries, unsentValues, onDismiss, onClose}) {
  const strings = useStrings();
  const texts = strings.caseDetail.remake;
  const copyCase = useCopyCase(labCase, queries);
  const form = useSchemaForm(remakeSchema, unsentValues ?? {remakeReason: null});
  const remakeAction = useAction((services, {remakeReason}) => copyCase(remakeReason), {
    requiresNetwork: false,
    onSuccess: onClose,
  });
  const submitForm = form.createSubmitHandler(remakeAction.run);
  return (
    <CaseActionSheet
      form={form}
      title={texts.title(labCase.caseNumber)}
      message={texts.message}
      submitButton={{label: texts.confirm, isBusy: remakeAction.isPending, onPress: submitForm}}
      onDismiss={onDismiss}>
      <TileField
        control={form.control}
        name="remakeReason"
        label={strings.caseDetail.reason}
        options={buildOptions(REMAKE_REASONS, strings.restorations.remakeReasons)}
      />
    </CaseActionSheet>
  );
}
