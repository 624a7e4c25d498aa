import {View} from 'react-native';
import {useStrings} from '../strings/LocalizationProvider';
import {RowGroup} from '../ui/lists/RowGroup';
import {RadioMark} from '../ui/RadioMark';
import {AmountRow} from './AmountRow';

/** A month's revenue per practice, largest first. Selecting one narrows the case list and the export to it. */
export function PracticeSubtotals({monthStats, selectedPracticeId, onSelect}) {
  const strings = useStrings();
  const practices = Object.entries(monthStats.practices)
    .map(([id, practice]) => ({...practice, id}))
    .sort((first, second) => second.revenue - first.revenue);
  const allPractices = {...monthStats, id: null, name: strings.revenue.allPractices};
  return (
    <View role="radiogroup" aria-label={strings.revenue.byPractice}>
      <RowGroup>
        {[allPractices, ...practices].map(({id, name, completedCount, revenue}) => (
          <AmountRow
            key={id}
            role="radio"
            aria-checked={id === selectedPracticeId}
            leading={<RadioMark isSelected={id === selectedPracticeId} />}
            title={name}
            subtitle={strings.revenue.caseCount(completedCount)}
            amount={revenue}
            hasChevron={false}
            onPress={() => onSelect(id && {id, name})}
          />
        ))}
      </RowGroup>
    </View>
  );
}
