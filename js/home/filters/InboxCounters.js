import {useGetLabToday} from '../../cases/useGetLabToday';
import {useStrings} from '../../strings/LocalizationProvider';
import {createUseStyles} from '../../theme/createUseStyles';
import {RADII, SHADOWS} from '../../theme/metrics';
import {Row} from '../../ui/Layout';
import {Text} from '../../ui/Text';
import {Tile} from '../../ui/Tile';
import {joinDetails} from '../../utilities/joinDetails';
import {COUNTER_NAMES, filterByCounter} from './inboxFilters';

const COUNT_COLORS = {new: 'info', dueSoon: 'onSurface', overdue: 'danger'};

/** Counts cases by counter. Pressing a counter selects it, and pressing it again selects null. */
export function InboxCounters({cases, selectedName, onSelect}) {
  const styles = useStyles();
  const strings = useStrings();
  const getLabToday = useGetLabToday();
  return (
    <Row style={styles.row}>
      {COUNTER_NAMES.map(name => {
        const count = filterByCounter(cases, name, getLabToday).length;
        const isSelected = name === selectedName;
        return (
          <Tile
            key={name}
            role="checkbox"
            aria-label={joinDetails(strings.home.counters[name], String(count))}
            isSelected={isSelected}
            onPress={() => onSelect(isSelected ? null : name)}
            style={[styles.counter, !isSelected && styles.unselected]}>
            <Text variant="title" color={count > 0 ? COUNT_COLORS[name] : 'onSurfaceVariant'} isTabular>
              {count}
            </Text>
            <Text variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={1.3}>
              {strings.home.counters[name]}
            </Text>
          </Tile>
        );
      })}
    </Row>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  row: {alignItems: 'stretch'},
  counter: {flex: 1, justifyContent: 'flex-start', paddingRight: 4, borderRadius: RADII.card},
  unselected: {borderColor: colors.surface, boxShadow: SHADOWS.card},
}));
