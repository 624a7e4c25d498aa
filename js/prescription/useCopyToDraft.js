import {useNavigation} from '@react-navigation/native';
import {useOutbox} from '../outbox/OutboxProvider';
import {generateId} from '../utilities/generateId';
import {buildDraftForAnotherLab, buildRemakeDraft} from './copyCase';

/** Returns a function that copies a sent case to a new draft and opens it. Without remakeReason, it has no lab. */
export function useCopyToDraft() {
  const navigation = useNavigation();
  const outbox = useOutbox();

  return async function copyToDraft({labCase, lines, photos, remakeReason}) {
    const caseId = generateId();
    const draft = remakeReason
      ? buildRemakeDraft(labCase, lines, remakeReason)
      : buildDraftForAnotherLab(labCase, lines);
    await outbox.saveDraft({...draft, id: caseId});
    await outbox.copyPhotos(photos, caseId);
    navigation.navigate('Prescription', {caseId});
  };
}
