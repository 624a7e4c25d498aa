export const outbox = {
  recovered: 'That case had already been sent. Your changes are kept as a new draft.',
  otherTab: {
    title: 'Cuspline is open in another tab',
    message: 'It works in one tab at a time, so that nothing is sent twice. Your drafts and unsent work come with you.',
    takeOver: 'Use this tab',
  },
  unsupportedBrowser: {
    title: 'Cuspline needs a secure connection',
    message: 'Open it at an address that starts with https://, in an up-to-date browser that allows site data.',
  },
  unreadable: {
    title: 'Your unsent work could not be opened',
    message: 'It may have been saved by a newer version of Cuspline. Update the app, then try again.',
    skip: 'Continue without it',
    confirm: 'Continue',
    confirmTitle: 'Continue without your unsent work?',
    confirmMessage:
      'Drafts, photos and messages that had not left this device will not be sent. Everything already sent is safe.',
  },
};
