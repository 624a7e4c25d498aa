import {useState} from 'react';
import {PhotoViewer} from '../photos/PhotoViewer';
import {getMessagePhoto} from './messagePhoto';

/** Opens the photos of rows at messageId. The set is fixed while it is open, so that a new message shifts no index. */
export function ThreadPhotoViewer({rows, messageId, onClose}) {
  const [photos] = useState(() => rows.filter(row => row.message?.photoPath).map(row => getMessagePhoto(row.message)));
  return <PhotoViewer photos={photos} initialIndex={photos.findIndex(({id}) => id === messageId)} onClose={onClose} />;
}
