import dayjs from 'dayjs';
import {View} from 'react-native';
import {addDays} from '../../functions/domain/dates';
import {useFormatters, useStrings} from '../strings/LocalizationProvider';
import {createUseStyles} from '../theme/createUseStyles';
import {MIN_TOUCH_SIZE, RADII} from '../theme/metrics';
import {Card} from '../ui/Card';
import {IconButton} from '../ui/IconButton';
import {Row} from '../ui/Layout';
import {Pill} from '../ui/Pill';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';
import {joinDetails} from '../utilities/joinDetails';
import {DAYS_PER_WEEK, getWeekDates} from './calendarDates';

const MAX_FONT_SCALE = 1.2;

function DayButton({date, today, caseCount, isSelected, onPress}) {
  const styles = useStyles();
  const strings = useStrings();
  const {formatDate, formatWeekday} = useFormatters();
  const isToday = date === today;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinDetails(isToday && strings.common.today, formatDate(date), strings.calendar.caseCount(caseCount))}
      onPress={onPress}
      style={styles.day}>
      <Text variant="label" color={isToday ? 'primary' : 'onSurfaceVariant'} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatWeekday(date)}
      </Text>
      <View style={[styles.dayNumber, isToday && styles.today, isSelected && styles.selected]}>
        <Text variant="subtitle" color={isSelected ? 'onPrimary' : 'onSurface'} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {dayjs(date).date()}
        </Text>
      </View>
      <View style={styles.count}>
        {caseCount > 0 && <Pill label={caseCount} tone={date < today ? 'danger' : 'progress'} />}
      </View>
    </Touchable>
  );
}

export function WeekStrip({selectedDate, today, casesByDate, onSelectDate}) {
  const styles = useStyles();
  const strings = useStrings();
  const {formatMonth} = useFormatters();
  return (
    <Card gap={0} style={styles.card}>
      <Row gap={0}>
        <IconButton
          icon="chevron-left"
          label={strings.calendar.previousWeek}
          onPress={() => onSelectDate(addDays(selectedDate, -DAYS_PER_WEEK))}
        />
        <Text variant="subtitle" isCentered style={styles.month}>
          {formatMonth(selectedDate)}
        </Text>
        <IconButton
          icon="chevron-right"
          label={strings.calendar.nextWeek}
          onPress={() => onSelectDate(addDays(selectedDate, DAYS_PER_WEEK))}
        />
      </Row>
      <Row role="radiogroup" aria-label={strings.calendar.day} gap={0}>
        {getWeekDates(selectedDate).map(date => (
          <DayButton
            key={date}
            date={date}
            today={today}
            caseCount={casesByDate[date]?.length ?? 0}
            isSelected={date === selectedDate}
            onPress={() => onSelectDate(date)}
          />
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  // On a 320 pt screen the card extends into the margins, so that each day keeps a full touch target.
  card: {
    alignSelf: 'center',
    width: '100%',
    minWidth: DAYS_PER_WEEK * MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    paddingVertical: 4,
  },
  month: {flex: 1},
  day: {flex: 1, alignSelf: 'stretch', alignItems: 'center', gap: 4, paddingVertical: 6, borderRadius: RADII.field},
  dayNumber: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: colors.surface,
  },
  today: {borderWidth: 1.5, borderColor: colors.primary},
  selected: {backgroundColor: colors.primary},
  count: {minHeight: 24},
}));
