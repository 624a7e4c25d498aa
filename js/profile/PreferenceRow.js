import {useState} from 'react';
import {useAccount} from '../account/AccountProvider';
import {Column} from '../ui/Layout';
import {ListRow} from '../ui/lists/ListRow';
import {OptionRow} from '../ui/lists/OptionRow';
import {Sheet} from '../ui/Sheet';
import {Text} from '../ui/Text';
import {useAction} from '../ui/useAction';
import {updateUser} from './profileActions';

/** A row that opens options [{value, title, subtitle}], and saves the choice in the users document's fieldName. */
export function PreferenceRow({fieldName, icon, title, hint, options, selectedValue}) {
  const {userId} = useAccount();
  const [isOpen, setIsOpen] = useState(false);
  const saveAction = useAction(updateUser, {onSuccess: () => setIsOpen(false)});
  const selectedOption = options.find(option => option.value === selectedValue);
  return (
    <>
      <ListRow icon={icon} title={title} subtitle={selectedOption.title} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <Text color="onSurfaceVariant">{hint}</Text>
          <Column role="radiogroup" aria-label={title}>
            {options.map(({value, ...texts}) => (
              <OptionRow
                key={value}
                {...texts}
                isSelected={value === selectedValue}
                onPress={() => saveAction.run({id: userId, [fieldName]: value})}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
