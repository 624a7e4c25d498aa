import {useEffect, useRef, useState} from 'react';
import {useStore} from 'zustand';
import {MAX_PHOTO_COUNT} from '../../functions/domain/limits';
import {openCamera, openGallery} from '../../src/components/PhotoPicker';
import {AppError} from '../services/AppError';
import {createImportQueue, selectIsProcessing} from './importQueue';
import {deleteProcessedPhoto, deleteTemporaryImages, processPhoto} from './processPhoto';
import {usePhotoPicker} from './usePhotoPicker';

/** Takes, picks or receives photos, and passes the temporary files of each to onProcessed, which copies them. */
export function usePhotoImport(callbacks) {
  const [queue] = useState(createImportQueue);
  const isProcessing = useStore(queue, selectIsProcessing);
  const {runPicker, isCameraDenied} = usePhotoPicker(importPhotos);
  // An import outlives the render that started it.
  const callbacksRef = useRef(callbacks);

  useEffect(() => {
    callbacksRef.current = callbacks;
  });

  function getRemainingCountOrThrow() {
    const photoCount = callbacksRef.current.getPhotoCount();
    if (photoCount >= MAX_PHOTO_COUNT) {
      throw new AppError(`too-many-attachments:${MAX_PHOTO_COUNT}`, `photoCount ${photoCount} is at the limit`);
    }
    return MAX_PHOTO_COUNT - photoCount;
  }

  async function importPhoto(sourceUri) {
    try {
      getRemainingCountOrThrow();
      const processedPhoto = await processPhoto(sourceUri);
      await callbacksRef.current.onProcessed(processedPhoto).finally(() => deleteProcessedPhoto(processedPhoto));
    } finally {
      await deleteTemporaryImages([sourceUri]);
    }
  }

  function importPhotos(sourceUris) {
    sourceUris.forEach(sourceUri => queue.getState().enqueue(() => importPhoto(sourceUri)));
  }

  function openPickerWithinLimit(openPicker) {
    return runPicker(() => openPicker(getRemainingCountOrThrow()));
  }

  return {
    queue,
    isProcessing,
    isCameraDenied,
    importPhotos,
    takePhoto: () => openPickerWithinLimit(openCamera),
    pickPhotos: () => openPickerWithinLimit(openGallery),
  };
}
