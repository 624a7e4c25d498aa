/** A phone app receives no dropped files. */
export function usePhotoDropZone() {
  return {canDrop: false, isDragging: false};
}
