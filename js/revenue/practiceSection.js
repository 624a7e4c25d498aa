import {RadioMark} from '../ui/RadioMark';
import {AmountRow} from './AmountRow';

/** A SectionedList section of a month's revenue per practice, largest first. Selecting one narrows the cases. */
export function buildPracticeSection({monthStats, selectedPracticeId, onSelect}, strings) {
  const practices = Object.entries(monthStats.practices)
    .map(([id, practice]) => ({...practice, id}))
    .sort((first, second) => second.revenue - first.revenue);
  return {
    id: 'practices',
    title: strings.revenue.byPractice,
    items: [{...monthStats, id: null, name: strings.revenue.allPractices}, ...practices],
    renderItem: ({id, name, completedCount, revenue}) => (
      <AmountRow
        role="radio"
        aria-checked={id === selectedPracticeId}
        leading={<RadioMark isSelected={id === selectedPracticeId} />}
        title={name}
        subtitle={strings.revenue.caseCount(completedCount)}
        amount={revenue}
        hasChevron={false}
        onPress={() => onSelect(id && {id, name})}
      />
    ),
  };
}
