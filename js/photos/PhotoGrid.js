import {memo} from 'react';
import {PhotoViewerProvider} from './PhotoViewerProvider';
import {ThumbnailGrid} from './ThumbnailGrid';

/** A ThumbnailGrid with its own viewer. */
export const PhotoGrid = memo(function PhotoGrid({photos, ...gridProps}) {
  return (
    <PhotoViewerProvider photos={photos}>
      <ThumbnailGrid photos={photos} {...gridProps} />
    </PhotoViewerProvider>
  );
});
