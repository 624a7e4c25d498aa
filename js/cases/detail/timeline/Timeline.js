import {memo} from 'react';
import {View} from 'react-native';
import {useFormatters, useStrings} from '../../../strings/LocalizationProvider';
import {useToothFormatters} from '../../../teeth/useToothFormatters';
import {createUseStyles} from '../../../theme/createUseStyles';
import {Card} from '../../../ui/Card';
import {IconCircle} from '../../../ui/IconCircle';
import {Column} from '../../../ui/Layout';
import {Text} from '../../../ui/Text';
import {joinDetails} from '../../../utilities/joinDetails';
import {buildTimeline} from './buildTimeline';

function TimelineEntry({entry: {icon, tone, title, at, actorName, details}, isLast}) {
  const styles = useStyles();
  const {formatDayAndTime} = useFormatters();
  return (
    <View accessible role="listitem" style={styles.entry}>
      <View style={styles.marker}>
        <IconCircle icon={icon} tone={tone} size={28} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <Column isFlexible style={!isLast && styles.spaced}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="onSurfaceVariant">
          {joinDetails(formatDayAndTime(at), actorName)}
        </Text>
        {details.map(detail => (
          <Text key={detail} variant="caption" selectable>
            {detail}
          </Text>
        ))}
      </Column>
    </View>
  );
}

export const Timeline = memo(function Timeline({labCase, statusEvents, amendments}) {
  const strings = useStrings();
  const context = {strings, formatters: useFormatters(), toothFormatters: useToothFormatters()};
  const entries = buildTimeline({labCase, statusEvents, amendments}, context);
  return (
    <Card gap={0} role="list" aria-label={strings.caseDetail.timeline}>
      {entries.map((entry, index) => (
        <TimelineEntry key={entry.id} entry={entry} isLast={index === entries.length - 1} />
      ))}
    </Card>
  );
});

const useStyles = createUseStyles(({colors}) => ({
  entry: {flexDirection: 'row', gap: 12},
  marker: {alignItems: 'center'},
  connector: {flex: 1, width: 2, backgroundColor: colors.outlineVariant},
  spaced: {paddingBottom: 10},
}));
