import {useEffect, useRef, useState} from 'react';
import {hasCameraPermission} from '../../src/components/PhotoPicker';
import {normalizeError} from '../services/normalizeError';
import {useStrings} from '../strings/LocalizationProvider';
import {getValidationMessage} from '../strings/messages';
import {useShowToast} from '../ui/toast/ToastProvider';
import {subscribeToAppState} from '../utilities/appStateEvents';

/** runPicker(openPicker) opens one picker at a time, and passes its URIs to onPicked or reports its failure. */
export function usePhotoPicker(onPicked) {
  const strings = useStrings();
  const showToast = useShowToast();
  const isOpenRef = useRef(false);
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  useEffect(() => {
    if (!isCameraDenied) {
      return undefined;
    }
    // The user may return from Settings with the permission granted.
    return subscribeToAppState(async () => {
      setIsCameraDenied(!(await hasCameraPermission()));
    });
  }, [isCameraDenied]);

  async function runPicker(openPicker) {
    if (isOpenRef.current) {
      return;
    }
    isOpenRef.current = true;
    try {
      onPicked(await openPicker());
    } catch (error) {
      const {errorCode} = normalizeError(error);
      if (errorCode === 'camera-denied') {
        setIsCameraDenied(true);
      } else {
        showToast(getValidationMessage(strings, errorCode));
      }
    }
    isOpenRef.current = false;
  }

  return {runPicker, isCameraDenied};
}
