import * as z from 'zod';
import {useStrings} from '../strings/LocalizationProvider';
import {Button} from '../ui/Button';
import {Card} from '../ui/Card';
import {TextField} from '../ui/forms/TextField';
import {useSchemaForm} from '../ui/forms/useSchemaForm';
import {Screen} from '../ui/screen/Screen';
import {ScrollContent} from '../ui/screen/ScrollContent';
import {useAction} from '../ui/useAction';
import {signIn} from './authentication';

const signInSchema = z.object({email: z.string().trim().min(1, 'required'), password: z.string().min(1, 'required')});

export function SignInScreen() {
  const strings = useStrings();
  const {control, createSubmitHandler} = useSchemaForm(signInSchema, {email: '', password: ''});
  const signInAction = useAction(signIn);
  return (
    <Screen>
      <ScrollContent>
        <Card>
          <TextField control={control} name="email" label={strings.account.email} />
          <TextField control={control} name="password" label={strings.account.password} secureTextEntry />
          <Button
            label={strings.account.signIn}
            isBusy={signInAction.isPending}
            onPress={createSubmitHandler(signInAction.run)}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
