import {useStrings} from '../../strings/LocalizationProvider';
import {useToothFormatters} from '../../teeth/useToothFormatters';
import {createUseStyles} from '../../theme/createUseStyles';
import {MIN_TOUCH_SIZE, RADII} from '../../theme/metrics';
import {IconButton} from '../../ui/IconButton';
import {Column, Row} from '../../ui/Layout';
import {SegmentedControl} from '../../ui/SegmentedControl';
import {Text} from '../../ui/Text';
import {joinDetails} from '../../utilities/joinDetails';

const MAX_SEGMENT_COUNT = 3;

/** Distinguishes lines on the same teeth: "Tooth 36", "Tooth 36 (2)". */
function numberRepeatedTitles(titles) {
  return titles.map((title, index) => {
    const occurrenceCount = titles.slice(0, index + 1).filter(other => other === title).length;
    return occurrenceCount > 1 ? `${title} (${occurrenceCount})` : title;
  });
}

/** Names the line at lineIndex, and selects another: with segments for a few lines, and with arrows for more. */
export function LineTabs({lines, lineIndex, onChange}) {
  const styles = useStyles();
  const texts = useStrings().prescription;
  const {notationName, formatGroupTitle, formatTeethInWords} = useToothFormatters();
  const titles = numberRepeatedTitles(lines.map(formatGroupTitle));
  const hasArrows = lines.length > MAX_SEGMENT_COUNT;
  const caption = joinDetails(
    notationName,
    hasArrows ? texts.groupOfCount(lineIndex + 1, lines.length) : formatTeethInWords(lines[lineIndex].teeth),
  );

  if (lines.length > 1 && !hasArrows) {
    const options = titles.map((label, index) => ({value: index, label}));
    return (
      <Column gap={6}>
        <SegmentedControl label={texts.toothGroup} options={options} value={lineIndex} onChange={onChange} />
        <Text variant="caption" color="onSurfaceVariant" isCentered numberOfLines={2}>
          {caption}
        </Text>
      </Column>
    );
  }
  return (
    <Row gap={0} style={styles.bar}>
      {hasArrows && (
        <IconButton
          icon="chevron-left"
          label={texts.previousGroup}
          disabled={lineIndex === 0}
          onPress={() => onChange(lineIndex - 1)}
        />
      )}
      <Column isFlexible aria-live="polite" style={styles.title}>
        <Text variant="captionStrong" isCentered>
          {titles[lineIndex]}
        </Text>
        <Text variant="caption" color="onSurfaceVariant" isCentered numberOfLines={2}>
          {caption}
        </Text>
      </Column>
      {hasArrows && (
        <IconButton
          icon="chevron-right"
          label={texts.nextGroup}
          disabled={lineIndex === lines.length - 1}
          onPress={() => onChange(lineIndex + 1)}
        />
      )}
    </Row>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  bar: {minHeight: MIN_TOUCH_SIZE, borderRadius: RADII.sheet, backgroundColor: colors.surfaceVariant},
  title: {paddingHorizontal: 12, paddingVertical: 4},
}));
