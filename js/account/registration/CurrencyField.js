import {CURRENCIES} from '../../../functions/domain/money';
import {useFormatters, useStrings} from '../../strings/LocalizationProvider';
import {SearchPickerField} from '../../ui/forms/SearchPickerField';
import {getCurrencyName} from './getCurrencyName';

export function CurrencyField({control}) {
  const strings = useStrings();
  const {locale} = useFormatters();
  return (
    <SearchPickerField
      control={control}
      name="currency"
      label={strings.account.currency}
      hint={strings.account.currencyHint}
      searchLabel={strings.account.searchCurrencies}
      values={CURRENCIES}
      describeValue={currency => ({title: currency, subtitle: getCurrencyName(currency, locale)})}
    />
  );
}
