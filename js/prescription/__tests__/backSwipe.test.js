import {act, screen, waitFor} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {State} from 'react-native-gesture-handler';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {createScenario} from '../../../test/support/fixtures';
import {pressButton} from '../../../test/support/interactions';
import {findStep, startCrownPrescription, startPrescription} from '../../../test/support/prescriptionForm';

let scenario;

beforeEach(async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  scenario = await createScenario();
});

function swipeFromLeftEdge(translationX) {
  return act(async () => fireGestureHandler(getByGestureTestId('back-swipe'), [{state: State.END, translationX}]));
}

describe('the iOS back swipe', () => {
  it('goes back one step and keeps its input', async () => {
    await startCrownPrescription(scenario);

    await swipeFromLeftEdge(120);

    expect(await screen.findByRole('checkbox', {name: /^36,/})).toBeChecked();
  });

  it('stays on the step when it is released early', async () => {
    await startCrownPrescription(scenario);

    await swipeFromLeftEdge(30);

    expect(await findStep('Restoration and shade')).toBeOnTheScreen();
  });

  it('is left to the stack on the first step', async () => {
    await startPrescription(scenario);

    await pressButton('Back');

    await waitFor(() => expect(getByGestureTestId('back-swipe').config.enabled).toBe(false));
  });
});
