/** The modes of each fake, with the words that the controls show for them. */
export const FAKE_SETTINGS = {
  store: {
    title: 'Store',
    defaultMode: 'succeed',
    labelsByMode: {
      succeed: 'Purchases succeed',
      cancel: 'The buyer cancels',
      fail: 'Purchases fail',
      expire: 'A purchase lapses after a minute',
      unconnected: 'No store is connected',
    },
  },
  media: {
    title: 'Photo storage',
    defaultMode: 'normal',
    labelsByMode: {normal: 'Normal', slow: 'Slow', failing: 'Failing'},
  },
};
