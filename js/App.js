import {ErrorBoundary} from 'react-error-boundary';
import {AppRegistry} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import appConfig from '../app.json';
import {KeyboardProvider} from '../src/components/Keyboard';
import {SessionProvider} from './account/session/SessionProvider';
import {SessionGate} from './navigation/SessionGate';
import {ConnectivityProvider} from './services/ConnectivityProvider';
import {ServicesProvider} from './services/ServicesProvider';
import {LocalizationProvider} from './strings/LocalizationProvider';
import {ThemeProvider} from './theme/ThemeProvider';
import {CrashScreen} from './ui/screen/CrashScreen';
import {ToastHost} from './ui/toast/ToastHost';
import {ToastProvider} from './ui/toast/ToastProvider';

function InterfaceProviders({children}) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider>
            <LocalizationProvider>
              <ToastProvider>
                {children}
                <ToastHost />
              </ToastProvider>
            </LocalizationProvider>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export function App({services}) {
  return (
    <InterfaceProviders>
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <ServicesProvider services={services}>
          <ConnectivityProvider>
            <SessionProvider>
              <SessionGate />
            </SessionProvider>
          </ConnectivityProvider>
        </ServicesProvider>
      </ErrorBoundary>
    </InterfaceProviders>
  );
}

export function registerApp(services) {
  AppRegistry.registerComponent(appConfig.name, () => () => <App services={services} />);
}
