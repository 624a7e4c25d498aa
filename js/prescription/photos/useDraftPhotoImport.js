import {useEffect, useRef} from 'react';
import {upsertPhoto} from '../../outbox/drafts';
import {useOutbox} from '../../outbox/OutboxProvider';
import {usePhotoImport} from '../../photos/usePhotoImport';

/** Imports photos into draft. The next import checks the limit before a render has passed in the previous photo. */
export function useDraftPhotoImport({id: caseId, draftPhotos}) {
  const {addPhoto} = useOutbox();
  const photosRef = useRef(draftPhotos);

  useEffect(() => {
    photosRef.current = draftPhotos;
  }, [draftPhotos]);

  async function storePhoto(processedPhoto) {
    const photo = await addPhoto(caseId, processedPhoto);
    photosRef.current = upsertPhoto(photosRef.current, photo);
  }

  return usePhotoImport({getPhotoCount: () => photosRef.current.length, onProcessed: storePhoto});
}
