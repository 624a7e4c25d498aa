/** A phone runs one instance of the app, which therefore always holds the lock. */
export function useTabLock() {
  return {lockStatus: 'held'};
}
