import {useOutbox} from '../outbox/OutboxProvider';
import {useAction} from '../ui/useAction';

/** Returns the action that queues a patient's save. onSaved(patient) is called once the device has stored it. */
export function useSavePatient(onSaved) {
  const outbox = useOutbox();
  return useAction((services, patient) => outbox.savePatient(patient), {
    requiresNetwork: false,
    onSuccess: (result, patient) => onSaved?.(patient),
  });
}
