import * as deployedFunctions from '../../functions';
import {CALLABLE_ACCESS_TABLE} from './support/callableAccessTable';
import {createScenarioWithEmployee, getCallOutcome} from './support/callableScenario';
import {CALLERS} from './support/callers';

const TRIGGER_NAMES = ['updateUnreadCounts'];

function getExpectedOutcome(outcomes, callerName) {
  const callersByOutcome = {...outcomes, 'sign-in-required': ['signedOut']};
  return Object.keys(callersByOutcome).find(key => callersByOutcome[key].includes(callerName)) ?? 'role-not-allowed';
}

describe.each(Object.entries(CALLABLE_ACCESS_TABLE))('%s', (callableName, {createInput, outcomes}) => {
  const rows = Object.keys(CALLERS).map(callerName => [callerName, getExpectedOutcome(outcomes, callerName)]);

  it.each(rows)('answers %s with %s', async (callerName, expected) => {
    const scenario = await createScenarioWithEmployee();
    const input = await createInput(scenario, callerName);

    const outcome = await getCallOutcome(callerName, scenario, callableName, input);

    expect(outcome).toBe(expected);
  });
});

it('has a row for every deployed callable', () => {
  const callableNames = Object.keys(deployedFunctions).filter(name => !TRIGGER_NAMES.includes(name));

  expect(Object.keys(CALLABLE_ACCESS_TABLE).sort()).toEqual(callableNames.sort());
});
