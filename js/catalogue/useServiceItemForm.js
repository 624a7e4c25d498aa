import {formatPriceInput} from '../../functions/domain/money';
import {buildServiceItemSchema} from '../../functions/domain/serviceItem';
import {useFormatters} from '../strings/LocalizationProvider';
import {useSchemaForm} from '../ui/forms/useSchemaForm';

const NEW_ITEM_VALUES = {
  name: '',
  restorationType: 'crown',
  material: '',
  unitPrice: '',
  pricingUnit: 'tooth',
  turnaroundDays: '',
};

/** Creates the form for serviceItem, or for a new item when it is undefined. */
export function useServiceItemForm(serviceItem, currency) {
  const {locale} = useFormatters();
  const defaultValues = serviceItem && {
    ...serviceItem,
    unitPrice: formatPriceInput(serviceItem.unitPrice, currency, locale),
    turnaroundDays: String(serviceItem.turnaroundDays ?? ''),
  };
  return useSchemaForm(buildServiceItemSchema(currency, locale), defaultValues ?? NEW_ITEM_VALUES);
}
