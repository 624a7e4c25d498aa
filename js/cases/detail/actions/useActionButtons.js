import {useAccount} from '../../../account/AccountProvider';
import {useStrings} from '../../../strings/LocalizationProvider';
import {useAction} from '../../../ui/useAction';
import {useIdempotentAction} from '../../../ui/useIdempotentAction';
import {transitionCase} from '../../caseActions';
import {getActionNames} from './getActionNames';
import {useCopyCase} from './useCopyCase';

/** Returns the Button props of the member's actions. An action without its own onPress opens the sheet of its name. */
export function useActionButtons(labCase, queries, openSheet) {
  const texts = useStrings().caseDetail;
  const {role, isReadOnly} = useAccount();
  const copyCase = useCopyCase(labCase, queries);
  const acceptAction = useIdempotentAction(transitionCase);
  const copyAction = useAction(() => copyCase(), {requiresNetwork: false});
  const canCopy = Boolean(queries.lines.data && queries.photos.data);

  const buttonsByName = {
    accept: {
      label: texts.accept,
      icon: 'check',
      isBusy: acceptAction.isPending,
      onPress: () => acceptAction.run({caseId: labCase.id, toStatus: 'accepted'}),
    },
    decline: {label: texts.decline.action, variant: 'tonal'},
    delay: {label: texts.delay.action, variant: 'tonal'},
    complete: {label: texts.complete.action, icon: 'check', disabled: labCase.unacknowledgedAmendmentCount > 0},
    cancel: {label: texts.cancel.action, variant: 'dangerTonal'},
    changeLab: {label: texts.changeLab.action, disabled: !canCopy},
    remake: {label: texts.remake.action, icon: 'repeat', variant: 'tonal', disabled: !canCopy},
    copy: {
      label: texts.copyToDraft,
      icon: 'content-copy',
      variant: 'tonal',
      disabled: !canCopy,
      isBusy: copyAction.isPending,
      onPress: () => copyAction.run(),
    },
  };

  return getActionNames(role, labCase, queries.lab.data).map(name => ({
    onPress: () => openSheet(name),
    ...buttonsByName[name],
    disabled: isReadOnly || buttonsByName[name].disabled,
  }));
}
