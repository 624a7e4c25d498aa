import {useEffect, useEffectEvent, useState} from 'react';

const DRAG_EVENT_TYPES = ['dragover', 'dragleave', 'drop'];

/**
 * Calls onDrop with temporary URIs for the files that are dropped anywhere in the window. A smaller target would let
 * the browser navigate to a file that misses it.
 */
export function usePhotoDropZone({isEnabled, onDrop}) {
  const [isDragging, setIsDragging] = useState(false);

  const handleDragEvent = useEffectEvent(event => {
    const isMovingBetweenElements = event.type === 'dragleave' && event.relatedTarget;
    if (!event.dataTransfer.types.includes('Files') || isMovingBetweenElements) {
      return;
    }
    event.preventDefault();
    setIsDragging(event.type === 'dragover');
    if (event.type === 'drop') {
      onDrop(Array.from(event.dataTransfer.files, file => URL.createObjectURL(file)));
    }
  });

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const controller = new AbortController();
    for (const eventType of DRAG_EVENT_TYPES) {
      window.addEventListener(eventType, handleDragEvent, {signal: controller.signal});
    }
    return () => controller.abort();
  }, [isEnabled]);

  return {canDrop: isEnabled, isDragging};
}
