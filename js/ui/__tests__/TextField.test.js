import {screen} from '@testing-library/react-native';
import {useForm} from 'react-hook-form';
import {renderComponent} from '../../../test/support/renderComponent';
import {setWindowSize} from '../../../test/support/windowSize';
import {TextField} from '../forms/TextField';

function NameField() {
  const {control} = useForm();
  return <TextField control={control} name="fullName" label="Full name" />;
}

it('does not limit a field’s label to one line at 200% text', async () => {
  await setWindowSize({fontScale: 2});

  await renderComponent(<NameField />);

  expect(screen.getByText('Full name', {includeHiddenElements: true})).not.toHaveProp('numberOfLines');
});
