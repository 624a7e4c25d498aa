import {createContext, useContext, useState} from 'react';
import {PhotoViewer} from './PhotoViewer';

const OpenPhotoContext = createContext(null);

/** Holds the viewer of photos, which stays open when children remount. */
export function PhotoViewerProvider({photos = [], children}) {
  const [openPhotoId, setOpenPhotoId] = useState(null);
  const openIndex = photos.findIndex(photo => photo.id === openPhotoId);
  return (
    <OpenPhotoContext value={setOpenPhotoId}>
      {children}
      {openIndex >= 0 && <PhotoViewer photos={photos} initialIndex={openIndex} onClose={() => setOpenPhotoId(null)} />}
    </OpenPhotoContext>
  );
}

/** Returns openPhoto(photoId). */
export function useOpenPhoto() {
  return useContext(OpenPhotoContext);
}
