import {useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {matchesSearch} from '../../../functions/domain/search';
import {useStrings} from '../../strings/LocalizationProvider';
import {SCREEN_MARGIN} from '../../theme/metrics';
import {EmptyState} from '../EmptyState';
import {List} from '../lists/List';
import {OptionRow} from '../lists/OptionRow';
import {Sheet} from '../Sheet';
import {SearchField} from './SearchField';

/** Lists selectedValue first, and then the other values. describeValue(value) returns a row's {title, subtitle}. */
export function SearchPickerSheet({title, searchLabel, values, selectedValue, describeValue, onSelect, onClose}) {
  const strings = useStrings();
  const [searchText, setSearchText] = useState('');
  const [options] = useState(() =>
    [...new Set([selectedValue, ...values])].map(value => ({id: value, ...describeValue(value)})),
  );
  const matches = options.filter(option => matchesSearch(`${option.title} ${option.subtitle}`, searchText));
  const renderOption = useCallback(
    ({item: {id, ...texts}}) => <OptionRow {...texts} isSelected={id === selectedValue} onPress={() => onSelect(id)} />,
    [selectedValue, onSelect],
  );

  return (
    <Sheet title={title} onClose={onClose}>
      <SearchField label={searchLabel} value={searchText} onChangeText={setSearchText} />
      {matches.length > 0 ? (
        <View role="radiogroup" aria-label={title} style={styles.results}>
          <List key={searchText} data={matches} renderItem={renderOption} gap={0} nestedScrollEnabled />
        </View>
      ) : (
        <View style={styles.results}>
          <EmptyState
            icon="magnify"
            tone="neutral"
            title={strings.common.noResultsTitle}
            message={strings.common.noResultsMessage(searchText)}
          />
        </View>
      )}
    </Sheet>
  );
}

// A fixed height bounds the virtualized list, and keeps the search field still while the matches change.
const styles = StyleSheet.create({results: {height: 330, marginHorizontal: -SCREEN_MARGIN}});
