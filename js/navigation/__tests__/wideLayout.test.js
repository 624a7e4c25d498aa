import {screen} from '@testing-library/react-native';
import {createScenario, createServiceItem} from '../../../test/support/fixtures';
import {enterText, pressButton, pressControl} from '../../../test/support/interactions';
import {launchApp} from '../../../test/support/phoneApp';
import {findSelectedTab} from '../../../test/support/session';
import {setWindowSize, TABLET_LANDSCAPE, TABLET_PORTRAIT} from '../../../test/support/windowSize';

let scenario;

beforeEach(async () => {
  scenario = await createScenario();
});

async function openCrownForm() {
  await launchApp({account: scenario.labOwner});
  await pressControl('tab', 'Catalogue');
  await pressButton(/Zirconia crown/);
  await screen.findByDisplayValue('Zirconia crown');
}

describe('the wide layout', () => {
  beforeEach(() => setWindowSize(TABLET_LANDSCAPE));

  it('shows a placeholder beside a list without a selection', async () => {
    await launchApp({account: scenario.labOwner, path: 'catalogue'});

    expect(await screen.findByText('No item selected')).toBeOnTheScreen();
  });

  it('replaces the detail when another row of the list is pressed', async () => {
    await createServiceItem(scenario.labOwner, {name: 'Gold crown'});
    await openCrownForm();

    await pressButton(/Gold crown/);
    await screen.findByDisplayValue('Gold crown');
    await pressButton('Back');

    expect(await screen.findByText('No item selected')).toBeOnTheScreen();
  });

  it('closes the detail when the side menu selects another tab', async () => {
    await openCrownForm();

    await pressControl('tab', 'Employees');

    expect(await screen.findByText('No employee selected')).toBeOnTheScreen();
  });

  it('asks before the side menu discards typed input', async () => {
    await openCrownForm();
    await enterText('Name', 'Layered crown');

    await pressControl('tab', 'Employees');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe.each([
  ['landscape', TABLET_PORTRAIT, TABLET_LANDSCAPE],
  ['portrait', TABLET_LANDSCAPE, TABLET_PORTRAIT],
])('rotating to %s', (orientation, initialSize, rotatedSize) => {
  beforeEach(() => setWindowSize(initialSize));

  it('keeps the selected tab and its list', async () => {
    await launchApp({account: scenario.labOwner, path: 'employees'});
    await pressControl('tab', 'Catalogue');

    await setWindowSize(rotatedSize);

    expect(await findSelectedTab('Catalogue')).toBeOnTheScreen();
    expect(screen.getByRole('heading', {name: 'Catalogue'})).toBeOnTheScreen();
  });

  it('keeps the input of a pushed screen', async () => {
    await openCrownForm();
    await enterText('Name', 'Layered crown');

    await setWindowSize(rotatedSize);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Layered crown');
  });

  it('keeps the input of a sheet that a tab opened', async () => {
    await launchApp({account: scenario.dentist, path: 'patients'});
    await pressButton('New patient');
    await enterText('Full name', 'Noor Haddad');

    await setWindowSize(rotatedSize);

    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Noor Haddad');
  });
});
