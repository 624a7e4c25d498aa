import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {createFormControl, useForm} from 'react-hook-form';
import {detailsSchema} from '../../../functions/domain/designDetails';
import {enterText, pressButton, pressTiles} from '../../../test/support/interactions';
import {renderComponent} from '../../../test/support/renderComponent';
import {ToastProvider} from '../../ui/toast/ToastProvider';
import {DesignDetailsFields} from '../DesignDetailsFields';
import {ShadeCard} from '../ShadeCard';

function LineForm({formControl, restorationType}) {
  const {control} = useForm({formControl});
  return (
    <ToastProvider>
      <ShadeCard control={control} prefix="lines.0." restorationType={restorationType} />
      <DesignDetailsFields control={control} prefix="lines.0." restorationType={restorationType} />
    </ToastProvider>
  );
}

async function renderLineForm(restorationType, line) {
  const form = createFormControl({defaultValues: {lines: [{shade: '', details: {}, ...line}]}});
  await renderComponent(<LineForm formControl={form.formControl} restorationType={restorationType} />);
  return {
    getShade: () => form.getValues('lines.0.shade'),
    getDetails: () => detailsSchema.parse(form.getValues('lines.0.details')),
    flagShade: () => act(async () => form.setError('lines.0.shade', {message: 'shade-required'})),
  };
}

describe('shade', () => {
  it('preselects a guide, and no shade', async () => {
    await renderLineForm('crown');

    expect(screen.getByRole('radio', {checked: true})).toHaveTextContent('VITA classical');
  });

  it.each([
    [['A3.5'], 'A3.5'],
    [['A2', 'A2'], 'A2'],
    [['3D-Master', '2L1.5'], '2L1.5'],
    [['Bleach', 'BL2'], 'BL2'],
    [['No shade'], 'N/A'],
    [['A2', 'Other guide'], ''],
    [['Other guide', 'B1'], 'B1'],
  ])('stores presses on %j as "%s"', async (names, expectedShade) => {
    const form = await renderLineForm('crown');

    await pressTiles(...names);

    expect(form.getShade()).toBe(expectedShade);
  });

  it('stores free text from another guide', async () => {
    const form = await renderLineForm('crown');
    await pressTiles('Other guide');

    await enterText('Guide and shade', 'Chromascop 130');

    expect(form.getShade()).toBe('Chromascop 130');
  });

  it('keeps the text field while a saved free text is cleared', async () => {
    await renderLineForm('crown', {shade: 'Chromascop 130'});
    await fireEventAsync(screen.getByDisplayValue('Chromascop 130'), 'focus');

    await enterText('Guide and shade', '');

    expect(screen.getByLabelText('Guide and shade')).toBeOnTheScreen();
  });

  it('opens the guide of a saved shade', async () => {
    await renderLineForm('crown', {shade: '3M2'});

    expect(screen.getByRole('radio', {name: '3M2'})).toBeChecked();
  });

  it.each([/^Body/, /^Stump/])('shows a missing body shade while zone %s is edited', async zoneName => {
    const form = await renderLineForm('crown', {details: {stumpShade: 'ND2'}});
    await pressTiles(zoneName);

    await form.flagShade();

    expect(screen.getByText('Choose a shade, or “No shade”.')).toBeOnTheScreen();
  });
});

describe('zones', () => {
  it('stores each zone in its own field', async () => {
    const form = await renderLineForm('veneer');
    await pressButton('Add zones or stump');

    await pressTiles('A2', /^Cervical/, 'A3', /^Incisal/, 'B1', /^Stump/, 'ND2');

    expect(form.getShade()).toBe('A2');
    expect(form.getDetails()).toEqual({cervicalShade: 'A3', incisalShade: 'B1', stumpShade: 'ND2'});
  });

  it('shows a chosen shade on its zone', async () => {
    await renderLineForm('veneer');
    await pressButton('Add zones or stump');

    await pressTiles(/^Cervical/, 'A3');

    expect(screen.getByRole('radio', {name: 'Cervical: A3'})).toBeChecked();
  });

  it('clears a zone on a second press of its shade', async () => {
    const form = await renderLineForm('veneer', {details: {cervicalShade: 'A3'}});
    await pressTiles(/^Cervical/);

    await fireEventAsync.press(screen.getByLabelText('A3'));

    expect(form.getDetails()).toEqual({});
  });

  it('keeps the zones when their removal is cancelled', async () => {
    const form = await renderLineForm('crown', {details: {stumpShade: 'ND2'}});
    await pressButton('Use one shade');

    await pressButton('Cancel');

    expect(form.getDetails()).toEqual({stumpShade: 'ND2'});
  });

  it('keeps the other details when the zones are removed', async () => {
    const form = await renderLineForm('crown', {details: {cervicalShade: 'A3', stumpShade: 'ND2'}});
    await pressButton(/^Design details/);
    await pressTiles('Chamfer');

    await pressButton('Use one shade');
    await pressButton('Remove');

    expect(form.getDetails()).toEqual({margin: 'chamfer'});
  });

  it.each(['denture', 'other', undefined])('offers no zones for restorationType %s', async restorationType => {
    await renderLineForm(restorationType);

    expect(screen.queryByRole('button', {name: 'Add zones or stump'})).not.toBeOnTheScreen();
  });
});

describe('design details', () => {
  it.each(['veneer', 'other', undefined])('offers none for restorationType %s', async restorationType => {
    await renderLineForm(restorationType);

    expect(screen.queryByText('Design details')).not.toBeOnTheScreen();
  });

  it('stores the system, platform and retention of an implant crown', async () => {
    const form = await renderLineForm('implant_crown');
    await pressButton(/^Design details/);

    await enterText('Implant system', 'Straumann BLX');
    await enterText('Implant platform', 'RB');
    await pressTiles('Screw-retained');

    expect(form.getDetails()).toEqual({implantSystem: 'Straumann BLX', implantPlatform: 'RB', retention: 'screw'});
  });

  it('stores the gum shade and try-in of a denture', async () => {
    const form = await renderLineForm('denture');
    await pressButton(/^Design details/);

    await enterText('Gum shade', 'Light pink');
    await pressTiles('Required');

    expect(form.getDetails()).toEqual({gumShade: 'Light pink', tryIn: 'required'});
  });

  it('lists what is set while closed', async () => {
    await renderLineForm('bridge');
    await pressButton(/^Design details/);
    await pressTiles('Ovate', 'Shoulder');

    await pressButton(/^Design details/);

    expect(screen.getByText('Margin: Shoulder Pontic design: Ovate')).toBeOnTheScreen();
  });
});
