import {useStrings} from '../../strings/LocalizationProvider';
import {EmptyState} from '../EmptyState';
import {QueryState} from '../QueryState';
import {Screen} from './Screen';
import {StackHeader} from './StackHeader';

/** Stands in for a pushed screen whose document is still loading, failed to load or does not exist. */
export function UnavailableScreen({title, query, skeleton}) {
  const strings = useStrings();
  return (
    <Screen header={<StackHeader title={title} />}>
      <QueryState query={query} skeleton={skeleton}>
        {() => (
          <EmptyState
            icon="file-question-outline"
            tone="neutral"
            title={strings.common.loadFailedTitle}
            message={strings.errors['permission-denied']}
          />
        )}
      </QueryState>
    </Screen>
  );
}
