import {View} from 'react-native';
import {useStore} from 'zustand';
import {useStrings} from '../strings/LocalizationProvider';
import {getValidationMessage} from '../strings/messages';
import {createUseStyles} from '../theme/createUseStyles';
import {RADII} from '../theme/metrics';
import {Column} from '../ui/Layout';
import {Notice} from '../ui/Notice';
import {Text} from '../ui/Text';
import {selectIsProcessing} from './importQueue';

function ProgressBar({settledCount, totalCount}) {
  const styles = useStyles();
  const label = useStrings().photos.preparing(settledCount + 1, totalCount);
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={settledCount}
      gap={6}
      style={styles.progress}>
      <Text variant="captionStrong" color="onSurfaceVariant" isTabular>
        {label}
      </Text>
      <View style={styles.track}>
        <View style={[styles.fill, {width: `${(100 * settledCount) / totalCount}%`}]} />
      </View>
    </Column>
  );
}

/** Shows the progress of photoImport, and the reason for each photo that was not added. */
export function PhotoImportProgress({photoImport}) {
  const strings = useStrings();
  const queueState = useStore(photoImport.queue);
  const {settledCount, totalCount, errorCodes, clearErrors} = queueState;
  return (
    <>
      {selectIsProcessing(queueState) && <ProgressBar settledCount={settledCount} totalCount={totalCount} />}
      {errorCodes.length > 0 && (
        <Notice
          role="alert"
          aria-live="polite"
          tone="danger"
          icon="alert-circle-outline"
          title={strings.photos.notAdded(errorCodes.length)}
          message={[...new Set(errorCodes)].map(errorCode => getValidationMessage(strings, errorCode)).join(' ')}
          action={{label: strings.common.dismiss, onPress: clearErrors}}
        />
      )}
    </>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  progress: {padding: 4},
  track: {borderRadius: RADII.full, backgroundColor: colors.surfaceVariant},
  fill: {height: 6, minWidth: 16, borderRadius: RADII.full, backgroundColor: colors.brand},
}));
