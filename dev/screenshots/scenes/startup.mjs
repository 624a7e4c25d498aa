import {reloadPage, removeWebLocks, stealTabLock} from '../browserSteps.mjs';
import {abortSignedInChunk, suspendSignedInChunk} from '../network.mjs';
import {waitForRole, waitForText} from '../steps.mjs';
import {EMAILS} from './emails.mjs';

export function getStartupFlows({common, outbox}) {
  return [
    {
      email: EMAILS.newDentist,
      isLoading: true,
      scenes: {'startup-splash': [suspendSignedInChunk, reloadPage, waitForRole('progressbar')]},
    },
    {
      email: EMAILS.newDentist,
      scenes: {
        'startup-other-tab': [stealTabLock, waitForText(outbox.otherTab.title)],
        'startup-unsupported-browser': [removeWebLocks, reloadPage, waitForText(outbox.unsupportedBrowser.title)],
        'startup-crash': [abortSignedInChunk, reloadPage, waitForText(common.crashTitle)],
      },
    },
    {email: EMAILS.unregistered, scenes: {'startup-unregistered': []}},
  ];
}
