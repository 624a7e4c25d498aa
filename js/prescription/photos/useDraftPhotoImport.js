import {useEffect, useRef} from 'react';
import {upsertPhoto} from '../../outbox/drafts';
import {usePhotoImport} from '../../photos/usePhotoImport';

/** Imports photos into draft. The next import checks the limit before a render has passed in the previous photo. */
export function useDraftPhotoImport({id: caseId, draftPhotos}) {
  const photosRef = useRef(draftPhotos);

  useEffect(() => {
    photosRef.current = draftPhotos;
  }, [draftPhotos]);

  return usePhotoImport({
    caseId,
    getPhotoCount: () => photosRef.current.length,
    onPhotoAdded: photo => {
      photosRef.current = upsertPhoto(photosRef.current, photo);
    },
  });
}
