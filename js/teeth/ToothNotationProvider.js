import {createContext, useContext} from 'react';
import {getCountry} from 'react-native-localize';

const NOTATIONS_BY_COUNTRY = {US: 'universal', GB: 'palmer'};

const ToothNotationContext = createContext(null);

/** A null preferredNotation follows the device's region. */
export function ToothNotationProvider({preferredNotation, children}) {
  const notation = preferredNotation ?? NOTATIONS_BY_COUNTRY[getCountry()] ?? 'fdi';
  return <ToothNotationContext value={notation}>{children}</ToothNotationContext>;
}

export function useToothNotation() {
  return useContext(ToothNotationContext);
}
