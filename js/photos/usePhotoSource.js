import {keepPreviousData, useQuery, useQueryClient} from '@tanstack/react-query';
import {useCallback} from 'react';
import {getThumbnailPath} from '../../functions/domain/photoPaths';
import {useOutbox} from '../outbox/OutboxProvider';
import {useUpload} from '../outbox/useQueuedWork';
import {useIsOnline} from '../services/ConnectivityProvider';
import {useServices} from '../services/ServicesProvider';
import {getPhotoState} from './photoStates';

// A MediaStore's URLs may be signed, and then expire.
const URL_STALE_TIME_MS = 5 * 60 * 1000;

/**
 * Resolves photo to a URI: its local file until the upload ends, and then its MediaStore URL. Returns {uri, state,
 * retry, onError}, where state is a key of PHOTO_STATE_ICONS or null, retry exists for a failure that this device can
 * retry, and onError goes to the Image. Render the caller with a key per photo, since it keeps the previous URI.
 */
export function usePhotoSource({storagePath, uploadState}, {isThumbnail = false} = {}) {
  const queryClient = useQueryClient();
  const {mediaStore} = useServices();
  const {getLocalPhotoUri, retryUpload} = useOutbox();
  const isOnline = useIsOnline();
  const upload = useUpload(storagePath);
  const path = isThumbnail ? getThumbnailPath(storagePath) : storagePath;
  const isLocal = Boolean(upload);

  const {
    data: uri,
    error,
    refetch,
  } = useQuery({
    queryKey: ['photoUri', path, isLocal],
    queryFn: () => (isLocal ? getLocalPhotoUri(path) : mediaStore.getUrl(path)),
    enabled: isLocal || (isOnline && uploadState === 'uploaded'),
    staleTime: URL_STALE_TIME_MS,
    placeholderData: keepPreviousData,
  });
  // A null URI records that the Image could not load it. On the web, a new onError would reload the Image.
  const onError = useCallback(
    () => queryClient.setQueryData(['photoUri', path, isLocal], null, {updatedAt: 0}),
    [queryClient, path, isLocal],
  );
  const state = getPhotoState({upload, uploadState, uri, isOnline, error});
  const retryByState = {uploadFailed: () => retryUpload(storagePath), loadFailed: () => refetch()};

  return {uri, state, retry: retryByState[state], onError};
}
