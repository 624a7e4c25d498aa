// The server can confirm a write before a listener reports it. A confirmed entry therefore stays in the overlay until
// a listener has reported it, or until it is clear that no listener covers its document.
const RETENTION_MS = 10000;

export function releaseConfirmedEntries(store, releasedEntries) {
  if (releasedEntries.length > 0) {
    store.setState(({confirmedEntries}) => ({
      confirmedEntries: confirmedEntries.filter(entry => !releasedEntries.includes(entry)),
    }));
  }
}

/** Releases each confirmed entry after one to two periods of RETENTION_MS. Returns the function that stops it. */
export function expireConfirmedEntries(store) {
  let expiringEntries = [];
  const intervalId = setInterval(() => {
    releaseConfirmedEntries(store, expiringEntries);
    expiringEntries = store.getState().confirmedEntries;
  }, RETENTION_MS);
  return () => clearInterval(intervalId);
}
