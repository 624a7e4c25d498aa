import {ScrollView, View} from 'react-native';
import {createUseStyles} from '../theme/createUseStyles';
import {RADII} from '../theme/metrics';
import {useIsShortWindow} from '../theme/useIsShortWindow';
import {Button} from './Button';
import {Icon} from './Icon';
import {IconCircle} from './IconCircle';
import {Text} from './Text';

/** Fills the space of absent content with an illustration, one sentence and the next action (Button props). */
export function EmptyState({icon, title, message, action, tone = 'progress'}) {
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
      <IconCircle tone={tone} size={isShortWindow ? 88 : 144}>
        <View style={styles.innerCircle}>
          <Icon name={icon} size={isShortWindow ? 34 : 52} color={tone === 'progress' ? 'brand' : tone} />
        </View>
      </IconCircle>
      <Text role="heading" aria-level={2} variant="title" isCentered style={styles.title}>
        {title}
      </Text>
      <Text color="onSurfaceVariant" isCentered style={styles.message}>
        {message}
      </Text>
      {action && <Button style={styles.action} {...action} />}
    </ScrollView>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  content: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 16},
  innerCircle: {
    width: '68%',
    height: '68%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: colors.surface,
  },
  title: {marginTop: 20},
  message: {marginTop: 8, width: '100%', maxWidth: 292},
  action: {marginTop: 20, paddingHorizontal: 24},
}));
