import {useEffect, useRef} from 'react';
import {newLoginSchema} from '../../../functions/domain/account';
import {callFunction} from '../../services/callFunction';
import {createFieldErrorHandler} from '../../ui/forms/createFieldErrorHandler';
import {useSchemaForm} from '../../ui/forms/useSchemaForm';
import {useAction} from '../../ui/useAction';
import {refreshClaims} from '../authentication';
import {useIdentity, useSessionStore} from '../session/SessionProvider';
import {ensureLogin} from './ensureLogin';

const FIELD_NAMES_BY_ERROR_CODE = {
  'code-expired': 'code',
  'code-not-found': 'code',
  'email-in-use': 'email',
  'email-invalid': 'email',
  'weak-password': 'password',
};

/**
 * Creates a form whose values, parsed by schema, go to callableName, which sets the user's claims. While the user is
 * signed out, needsLogin is true: the form also holds email and password, and creates the login first.
 */
export function useRegistrationForm(callableName, schema, defaultValues) {
  const sessionStore = useSessionStore();
  const needsLogin = !useIdentity();
  const credentialsRef = useRef(null);
  const form = useSchemaForm(needsLogin ? schema.extend(newLoginSchema.shape) : schema, {
    ...defaultValues,
    email: '',
    password: '',
  });

  async function registerUser(services, {email, password, ...input}) {
    if (needsLogin) {
      sessionStore.setState({isRegistering: true});
      await ensureLogin(services, {email, password}, credentialsRef.current);
      credentialsRef.current = {email, password};
    }
    await callFunction(services.firebase, callableName, input);
    await refreshClaims(services);
    sessionStore.setState({isRegistering: false});
  }

  const {run, isPending} = useAction(registerUser, {
    handleError: createFieldErrorHandler(form, FIELD_NAMES_BY_ERROR_CODE),
  });

  // isRegistering outlasts a failed attempt, which keeps this form and its input mounted until the user leaves.
  useEffect(() => () => sessionStore.setState({isRegistering: false}), [sessionStore]);

  return {...form, needsLogin, isPending, submitForm: form.createSubmitHandler(run)};
}
