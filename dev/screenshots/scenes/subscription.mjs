import {suspendReads} from '../network.mjs';
import {clickButton, openScreen} from '../steps.mjs';
import {EMAILS} from './emails.mjs';

export function getSubscriptionFlows({subscription}) {
  return [
    {
      email: EMAILS.unsubscribedDentist,
      scenes: {
        'paywall-new': [],
        'paywall-error': [clickButton(subscription.subscribe)],
      },
    },
    {
      email: EMAILS.lapsedDentist,
      scenes: {
        'home-dentist-lapsed': [clickButton(subscription.continueReadOnly)],
        'case-dentist-lapsed': [openScreen('/cases/lapsed-dentist-completed')],
        'chat-lapsed': [openScreen('/cases/lapsed-dentist-completed/chat')],
        'prescription-lapsed': [openScreen('/prescriptions/new-draft')],
        'profile-lapsed': [openScreen('/profile')],
      },
    },
    {
      // Only an account that starts on the Paywall has not loaded Home yet.
      email: EMAILS.lapsedDentist,
      isLoading: true,
      scenes: {'home-loading': [suspendReads, clickButton(subscription.continueReadOnly)]},
    },
    {
      email: EMAILS.lapsedLabOwner,
      scenes: {
        'paywall-lapsed': [],
        'home-owner-lapsed': [clickButton(subscription.continueReadOnly)],
        'catalogue-lapsed': [openScreen('/catalogue')],
        'revenue-lapsed': [openScreen('/revenue')],
      },
    },
  ];
}
