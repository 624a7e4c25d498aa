import {useQuery} from '@tanstack/react-query';
import {Image, ScrollView, StyleSheet, View} from 'react-native';
import {useOutbox} from '../outbox/OutboxProvider';
import {PhotoImportProgress} from '../photos/PhotoImportProgress';
import {PhotoSourceButtons} from '../photos/PhotoSourceButtons';
import {RemovePhotoButton} from '../photos/RemovePhotoButton';
import {useStrings} from '../strings/LocalizationProvider';
import {RADII} from '../theme/metrics';
import {Notice} from '../ui/Notice';

function AttachmentPreview({attachment}) {
  const {getAttachmentThumbnailUri} = useOutbox();
  const {data: uri} = useQuery({
    queryKey: ['attachmentUri', attachment.fileId],
    queryFn: () => getAttachmentThumbnailUri(attachment),
  });
  return <Image source={uri && {uri}} accessibilityIgnoresInvertColors style={styles.preview} />;
}

/** The photos of the next message. The sources are inline, because iOS cannot present a picker over a closing modal. */
export function ComposerAttachments({attachments, photoImport, areSourcesShown, onRemove}) {
  const strings = useStrings();
  return (
    <>
      {attachments.length > 0 && (
        <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.previews}>
          {attachments.map((attachment, index) => (
            <View key={attachment.fileId}>
              <AttachmentPreview attachment={attachment} />
              <RemovePhotoButton photoNumber={index + 1} onPress={() => onRemove(attachment)} />
            </View>
          ))}
        </ScrollView>
      )}
      <PhotoImportProgress photoImport={photoImport} />
      {areSourcesShown && photoImport.isCameraDenied && (
        <Notice role="alert" tone="warning" icon="camera-off-outline" {...strings.photos.cameraDenied} />
      )}
      {areSourcesShown && <PhotoSourceButtons photoImport={photoImport} />}
    </>
  );
}

const styles = StyleSheet.create({
  previews: {gap: 8},
  preview: {width: 84, height: 84, borderRadius: RADII.field},
});
