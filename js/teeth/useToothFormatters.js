import {useMemo} from 'react';
import {useStrings} from '../strings/LocalizationProvider';
import {createToothFormatters} from './toothFormatters';
import {useToothNotation} from './ToothNotationProvider';

export function useToothFormatters() {
  const notation = useToothNotation();
  const strings = useStrings();
  return useMemo(() => createToothFormatters(notation, strings), [notation, strings]);
}
