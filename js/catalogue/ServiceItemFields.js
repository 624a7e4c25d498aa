import {getDefaultPricingUnit, PRICING_UNITS, RESTORATION_TYPES} from '../../functions/domain/serviceItem';
import {useStrings} from '../strings/LocalizationProvider';
import {Card} from '../ui/Card';
import {TextField} from '../ui/forms/TextField';
import {TileField} from '../ui/forms/TileField';
import {buildOptions} from '../utilities/buildOptions';

export function ServiceItemFields({form: {control, setValue, getNextFieldProps}, currency, disabled}) {
  const strings = useStrings();
  const fieldProps = {control, disabled};
  return (
    <>
      <Card>
        <TextField {...fieldProps} name="name" label={strings.catalogue.name} {...getNextFieldProps('material')} />
        <TextField
          {...fieldProps}
          name="material"
          label={strings.catalogue.material}
          {...getNextFieldProps('unitPrice')}
        />
        <TileField
          {...fieldProps}
          name="restorationType"
          label={strings.catalogue.restorationType}
          options={buildOptions(RESTORATION_TYPES, strings.catalogue.restorationTypes)}
          onChange={restorationType => setValue('pricingUnit', getDefaultPricingUnit(restorationType))}
        />
      </Card>
      <Card>
        <TextField
          {...fieldProps}
          name="unitPrice"
          label={strings.catalogue.unitPrice(currency)}
          inputMode="decimal"
          {...getNextFieldProps('turnaroundDays')}
        />
        <TileField
          {...fieldProps}
          name="pricingUnit"
          label={strings.catalogue.pricingUnit}
          options={buildOptions(PRICING_UNITS, strings.catalogue.pricingUnits)}
        />
        <TextField
          {...fieldProps}
          name="turnaroundDays"
          label={strings.catalogue.turnaroundDays}
          hint={strings.catalogue.turnaroundHint}
          inputMode="numeric"
          enterKeyHint="done"
        />
      </Card>
    </>
  );
}
