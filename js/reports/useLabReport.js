import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {callFunction} from '../services/callFunction';
import {useIsOnline} from '../services/ConnectivityProvider';
import {useServices} from '../services/ServicesProvider';

/** Fetches the report whenever its screen gains focus, and when the owner changes an employee's visibleSections. */
export function useLabReport(monthCount, visibleSections) {
  const {firebase} = useServices();
  const {data, error, refetch} = useQuery({
    queryKey: ['labReport', monthCount, visibleSections],
    queryFn: () => callFunction(firebase, 'getLabReport', {monthCount}),
    enabled: useIsOnline(),
    subscribed: useIsFocused(),
  });
  return {data, error, retry: refetch};
}
