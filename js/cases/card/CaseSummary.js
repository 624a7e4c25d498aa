import {StyleSheet} from 'react-native';
import {useAccount} from '../../account/AccountProvider';
import {useFormatters, useStrings} from '../../strings/LocalizationProvider';
import {ArchThumbnail} from '../../teeth/ArchThumbnail';
import {useToothFormatters} from '../../teeth/useToothFormatters';
import {RADII} from '../../theme/metrics';
import {useMinTextWidthStyle} from '../../theme/useMinTextWidthStyle';
import {Badge} from '../../ui/Badge';
import {Column, Row} from '../../ui/Layout';
import {Pill} from '../../ui/Pill';
import {Text} from '../../ui/Text';
import {Touchable} from '../../ui/Touchable';
import {joinDetails} from '../../utilities/joinDetails';
import {getDraftState} from '../draftState';
import {getDueLabel} from '../dueLabel';
import {getUnreadCount} from '../getUnreadCount';
import {StatusPill} from '../StatusPill';
import {describeCase} from './describeCase';

export function CaseSummary({labCase, today, isPatientHidden, ...touchableProps}) {
  const strings = useStrings();
  const formatters = useFormatters();
  const toothFormatters = useToothFormatters();
  const headingStyle = useMinTextWidthStyle(88);
  const referenceStyle = useMinTextWidthStyle(132);
  const {role, side} = useAccount();
  const {title, work, reference, marks} = describeCase(labCase, {
    role,
    isPatientHidden,
    strings,
    formatters,
    toothFormatters,
  });
  const status = getDraftState(labCase) === 'queued' ? 'queued' : labCase.status;
  const dueLabel = getDueLabel(labCase, today, strings, formatters);
  const unreadCount = getUnreadCount(labCase, side);
  const accessibleName = joinDetails(
    title,
    strings.cases.statuses[status],
    ...marks.map(mark => mark.label),
    unreadCount > 0 && strings.cases.unreadMessageCount(unreadCount),
    work,
    reference,
    dueLabel?.text,
  );

  return (
    <Touchable aria-label={accessibleName} style={styles.summary} {...touchableProps}>
      <ArchThumbnail teeth={labCase.teeth} />
      <Column isFlexible>
        <Row gap={0} isWrapping>
          <Row gap={6} style={[headingStyle, styles.leading]}>
            <Text variant="subtitle" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            <Badge count={unreadCount} />
          </Row>
          <StatusPill status={status} />
        </Row>
        <Text numberOfLines={2} style={styles.work}>
          {work}
        </Text>
        <Row gap={0} isWrapping>
          <Text variant="caption" color="onSurfaceVariant" numberOfLines={1} style={[referenceStyle, styles.leading]}>
            {reference}
          </Text>
          {dueLabel && (
            <Text variant="captionStrong" color={dueLabel.color}>
              {dueLabel.text}
            </Text>
          )}
        </Row>
        {marks.length > 0 && (
          <Row gap={6} isWrapping style={styles.marks}>
            {marks.map(mark => (
              <Pill key={mark.icon} {...mark} />
            ))}
          </Row>
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', alignItems: 'flex-start', gap: 12, padding: 12, borderRadius: RADII.card},
  leading: {marginRight: 8},
  title: {flexShrink: 1, minWidth: 0},
  work: {fontSize: 14},
  marks: {marginTop: 6},
});
