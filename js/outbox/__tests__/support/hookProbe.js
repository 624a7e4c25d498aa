import {render, screen, waitFor} from '@testing-library/react-native';
import {ConnectivityProvider} from '../../../services/ConnectivityProvider';
import {QueryProvider} from '../../../services/queries/QueryProvider';
import {ServicesProvider} from '../../../services/ServicesProvider';
import {LocalizationProvider} from '../../../strings/LocalizationProvider';
import {ThemeProvider} from '../../../theme/ThemeProvider';
import {ToastHost} from '../../../ui/toast/ToastHost';
import {ToastProvider} from '../../../ui/toast/ToastProvider';
import {OutboxProvider, useOutbox, useOutboxContext} from '../../OutboxProvider';
import {buildUser} from './device';

function HookProbe({useHook, input, probe}) {
  Object.assign(probe, useOutbox(), {store: useOutboxContext().store, value: useHook(input)});
  probe.values.push(probe.value);
  return null;
}

function ProbeApp({isPaused = false, ...probeProps}) {
  return (
    <ThemeProvider>
      <LocalizationProvider>
        <ToastProvider>
          <ServicesProvider services={probeProps.probe.services}>
            <ConnectivityProvider>
              <QueryProvider scopeId="test">
                <OutboxProvider user={probeProps.probe.user} isPaused={isPaused}>
                  <HookProbe {...probeProps} />
                </OutboxProvider>
              </QueryProvider>
            </ConnectivityProvider>
          </ServicesProvider>
          <ToastHost />
        </ToastProvider>
      </LocalizationProvider>
    </ThemeProvider>
  );
}

/** The probe has the outbox's operations, the hook's current value, and all of its values so far. */
export function renderProbe({services, account}, useHook, props) {
  const probe = {services, user: buildUser(account), values: []};
  probe.rerender = nextProps => screen.rerender(<ProbeApp useHook={useHook} probe={probe} {...nextProps} />);
  render(<ProbeApp useHook={useHook} probe={probe} {...props} />);
  return probe;
}

export function waitForValue(probe, expected) {
  return waitFor(() => expect({value: probe.value}).toMatchObject({value: expected}));
}
