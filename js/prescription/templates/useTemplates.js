import {findServiceItem} from '../../../functions/domain/serviceItem';
import {useAccount} from '../../account/AccountProvider';
import {useLiveQuery} from '../../services/queries/useLiveQuery';
import {compareText} from '../../utilities/compareText';
import {usePrescription} from '../form/PrescriptionContext';
import {getTemplatesQuery} from './templateQueries';

/** Returns the templates for the form's lab by name, each with its serviceItem if the lab still offers it. */
export function useTemplates() {
  const {userId} = useAccount();
  const {lab, serviceItems} = usePrescription().references;
  const templates = useLiveQuery(lab ? getTemplatesQuery(userId, lab.id) : null).data ?? [];
  return templates
    .map(template => ({...template, serviceItem: findServiceItem(serviceItems, template)}))
    .sort((first, second) => compareText(first.name, second.name));
}
