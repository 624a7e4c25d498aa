import {useEffect} from 'react';
import {deleteSharedFiles} from '../../../src/components/Share';

/** Shared prescriptions and exports name patients, so they are deleted after sign-out and after removal from a lab. */
export function useSharedFileCleanup(identity) {
  const hasNoMembership = identity !== undefined && !identity?.orgId;
  useEffect(() => {
    if (hasNoMembership) {
      deleteSharedFiles();
    }
  }, [hasNoMembership]);
}
