import {renderAsync} from '@testing-library/react-native';
import {LocalizationProvider} from '../../js/strings/LocalizationProvider';
import {ToothNotationProvider} from '../../js/teeth/ToothNotationProvider';
import {ThemeProvider} from '../../js/theme/ThemeProvider';

/** Renders element with the theme, text and tooth notation, for components that need no session. */
export function renderComponent(element, {preferredNotation = 'fdi'} = {}) {
  function Providers({children}) {
    return (
      <ThemeProvider>
        <LocalizationProvider>
          <ToothNotationProvider preferredNotation={preferredNotation}>{children}</ToothNotationProvider>
        </LocalizationProvider>
      </ThemeProvider>
    );
  }
  return renderAsync(element, {wrapper: Providers});
}
