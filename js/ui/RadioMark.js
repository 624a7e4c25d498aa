import {Icon} from './Icon';

/** Marks the selected option by its shape as well as its colour. */
export function RadioMark({isSelected}) {
  return isSelected ? <Icon name="check-circle" color="primary" /> : <Icon name="circle-outline" color="outline" />;
}
