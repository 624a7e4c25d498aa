import {useState} from 'react';
import {MAX_PHOTO_COUNT} from '../../functions/domain/limits';
import {usePhotoDropZone} from '../../src/components/PhotoDropZone';
import {useAccount} from '../account/AccountProvider';
import {useStrings} from '../strings/LocalizationProvider';
import {createUseStyles} from '../theme/createUseStyles';
import {useIsWideLayout} from '../theme/useIsWideLayout';
import {Card} from '../ui/Card';
import {ConfirmSheet} from '../ui/ConfirmSheet';
import {IconCircle} from '../ui/IconCircle';
import {Column} from '../ui/Layout';
import {Notice} from '../ui/Notice';
import {SectionHeader} from '../ui/SectionHeader';
import {Text} from '../ui/Text';
import {PhotoGrid} from './PhotoGrid';
import {PhotoImportProgress} from './PhotoImportProgress';
import {PhotoSourceButtons} from './PhotoSourceButtons';

function PhotoSourceCard({photoImport}) {
  const styles = useStyles();
  const strings = useStrings();
  const {isReadOnly} = useAccount();
  const isWideLayout = useIsWideLayout();
  const {canDrop, isDragging} = usePhotoDropZone({isEnabled: !isReadOnly, onDrop: photoImport.importPhotos});
  const {title, message} = photoImport.isCameraDenied ? strings.photos.cameraDenied : strings.photos.invitation;
  return (
    <Card gap={14} style={[styles.card, isDragging && styles.dropTarget]}>
      <Column gap={10} style={styles.explanation}>
        {photoImport.isCameraDenied ? (
          <IconCircle icon="camera-off-outline" tone="warning" size={60} />
        ) : (
          <IconCircle icon="camera-plus-outline" size={60} />
        )}
        <Text role="heading" aria-level={2} aria-live="polite" variant="subtitle" isCentered>
          {title}
        </Text>
        <Text color="onSurfaceVariant" isCentered>
          {message}
        </Text>
      </Column>
      <PhotoSourceButtons photoImport={photoImport} disabled={isReadOnly} />
      {canDrop && (isWideLayout || isDragging) && (
        <Text variant="caption" color="onSurfaceVariant" isCentered>
          {strings.photos.dropHint}
        </Text>
      )}
    </Card>
  );
}

/** The body of the prescription's Photos step. onRemove(photo) is called after the user has confirmed. */
export function PhotoAttachments({photos, photoImport, onRemove}) {
  const strings = useStrings();
  const {isReadOnly} = useAccount();
  const [removalId, setRemovalId] = useState(null);
  const removalIndex = photos.findIndex(photo => photo.id === removalId);

  function confirmRemoval() {
    setRemovalId(null);
    onRemove(photos[removalIndex]);
  }

  return (
    <>
      <PhotoSourceCard photoImport={photoImport} />
      <PhotoImportProgress photoImport={photoImport} />
      {photos.length > 0 && (
        <SectionHeader
          title={strings.photos.attached}
          detail={strings.photos.countOfTotal(photos.length, MAX_PHOTO_COUNT)}
        />
      )}
      <PhotoGrid photos={photos} onRemove={isReadOnly ? undefined : setRemovalId} />
      <Notice icon="lightbulb-on-outline" message={strings.photos.shadeTip} />
      {removalIndex >= 0 && (
        <ConfirmSheet
          title={strings.photos.removeTitle(removalIndex + 1)}
          message={strings.photos.removeMessage}
          confirmLabel={strings.photos.remove}
          onConfirm={confirmRemoval}
          onClose={() => setRemovalId(null)}
        />
      )}
    </>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  card: {padding: 16, borderWidth: 2, borderStyle: 'dashed', borderColor: colors.surface},
  dropTarget: {borderColor: colors.primary},
  explanation: {alignItems: 'center', alignSelf: 'center', maxWidth: 420, paddingTop: 4},
}));
