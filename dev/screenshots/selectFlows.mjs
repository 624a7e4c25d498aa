import {getAccountFlows} from './scenes/account.mjs';
import {getCaseFlows} from './scenes/cases.mjs';
import {getChatFlows} from './scenes/chat.mjs';
import {getExtremeFlows} from './scenes/extremes.mjs';
import {getHomeFlows} from './scenes/home.mjs';
import {getLabFlows} from './scenes/lab.mjs';
import {getPracticeFlows} from './scenes/practice.mjs';
import {getPrescriptionFlows} from './scenes/prescription.mjs';
import {getStartupFlows} from './scenes/startup.mjs';
import {getSubscriptionFlows} from './scenes/subscription.mjs';

// A flow is {email, isLoading, isFullPage, scenes}, and starts on the first screen of the account email. scenes maps
// each picture's name to the steps that lead to it from the previous scene. isLoading captures skeletons without
// waiting, and isFullPage captures beyond the viewport.
const FLOW_GETTERS = [
  getHomeFlows,
  getPrescriptionFlows,
  getCaseFlows,
  getChatFlows,
  getPracticeFlows,
  getLabFlows,
  getAccountFlows,
  getStartupFlows,
  getSubscriptionFlows,
  getExtremeFlows,
];

/** Returns the flows, each cut after its last scene whose name contains one of nameFilters. No filter selects all. */
export function selectFlows(strings, nameFilters) {
  const matchesFilters = name => nameFilters.length === 0 || nameFilters.some(filter => name.includes(filter));
  const flows = FLOW_GETTERS.flatMap(getFlows => getFlows(strings))
    .map(flow => {
      const scenes = Object.entries(flow.scenes).map(([name, steps]) => ({
        name,
        steps,
        isSelected: matchesFilters(name),
      }));
      return {...flow, scenes: scenes.slice(0, scenes.findLastIndex(scene => scene.isSelected) + 1)};
    })
    .filter(flow => flow.scenes.length > 0);
  if (flows.length === 0) {
    throw new Error(`No scene name in dev/screenshots/scenes/ contains ${nameFilters.join(' or ')}.`);
  }
  return flows;
}
