import {useNavigation} from '@react-navigation/native';
import {useOutbox} from '../../../outbox/OutboxProvider';
import {buildDraftForAnotherLab, buildRemakeDraft} from '../../../prescription/copyCase';
import {generateId} from '../../../utilities/generateId';

/**
 * Returns copyCase(remakeReason?), which copies labCase to a new draft and opens it. Without remakeReason, the draft
 * has no lab. The queries lines and photos must have loaded.
 */
export function useCopyCase(labCase, {lines, photos}) {
  const navigation = useNavigation();
  const outbox = useOutbox();

  return async function copyCase(remakeReason) {
    const caseId = generateId();
    const draft = remakeReason
      ? buildRemakeDraft(labCase, lines.data, remakeReason)
      : buildDraftForAnotherLab(labCase, lines.data);
    await outbox.saveDraft({...draft, id: caseId});
    await outbox.copyPhotos(photos.data, caseId);
    navigation.navigate('Prescription', {caseId});
  };
}
