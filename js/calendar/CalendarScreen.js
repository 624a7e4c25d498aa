import {useMemo, useState} from 'react';
import {useAccount} from '../account/AccountProvider';
import {CaseList} from '../cases/CaseList';
import {useOpenCases} from '../cases/useOpenCases';
import {useFormatters, useStrings} from '../strings/LocalizationProvider';
import {Button} from '../ui/Button';
import {EmptyState} from '../ui/EmptyState';
import {QueryState} from '../ui/QueryState';
import {Screen} from '../ui/screen/Screen';
import {StackHeader} from '../ui/screen/StackHeader';
import {useToday} from '../utilities/useClockValue';
import {groupByDueDate} from './calendarDates';
import {WeekStrip} from './WeekStrip';

function NoCasesDue({date, nextDueDate, onSelectDate}) {
  const strings = useStrings();
  const {formatDate} = useFormatters();
  return (
    <EmptyState
      icon="calendar-check-outline"
      title={strings.calendar.emptyTitle}
      message={strings.calendar.emptyMessage(formatDate(date))}
      action={
        nextDueDate && {
          label: strings.calendar.nextDue(formatDate(nextDueDate)),
          variant: 'tonal',
          onPress: () => onSelectDate(nextDueDate),
        }
      }
    />
  );
}

function DueDateCalendar({openCases, today, selectedDate, onSelectDate}) {
  const strings = useStrings();
  const {formatDate} = useFormatters();
  const casesByDate = useMemo(() => groupByDueDate(openCases), [openCases]);
  const cases = casesByDate[selectedDate] ?? [];
  const nextDueDate = Object.keys(casesByDate).find(date => date > selectedDate);
  return (
    <CaseList
      header={
        <WeekStrip selectedDate={selectedDate} today={today} casesByDate={casesByDate} onSelectDate={onSelectDate} />
      }
      sections={[{id: 'day', title: strings.cases.dueOn(formatDate(selectedDate)), count: cases.length, cases}]}
      ListEmptyComponent={<NoCasesDue date={selectedDate} nextDueDate={nextDueDate} onSelectDate={onSelectDate} />}
    />
  );
}

export function CalendarScreen() {
  const strings = useStrings();
  const today = useToday(useAccount().timeZone);
  const openCasesQuery = useOpenCases();
  const [selectedDate, setSelectedDate] = useState(today);
  return (
    <Screen
      header={
        <StackHeader title={strings.calendar.title}>
          <Button label={strings.common.today} variant="tonal" isCompact onPress={() => setSelectedDate(today)} />
        </StackHeader>
      }>
      <QueryState query={openCasesQuery}>
        {openCases => (
          <DueDateCalendar
            openCases={openCases}
            today={today}
            selectedDate={selectedDate}
            onSelectDate={setSelectedDate}
          />
        )}
      </QueryState>
    </Screen>
  );
}
