import {changePassword, createLogin, signIn, signOut} from '../authentication';

/** Signs in to a login that an interrupted registration left without claims. Any other login is emailInUseError. */
async function resumeLogin(services, credentials, emailInUseError) {
  const {user} = await signIn(services, credentials).catch(error => {
    throw error.isTransient ? error : emailInUseError;
  });
  const {claims} = await user.getIdTokenResult();
  if (claims.role) {
    await signOut(services);
    throw emailInUseError;
  }
}

async function createOrResumeLogin(services, credentials) {
  try {
    await createLogin(services, credentials);
  } catch (error) {
    if (error.errorCode !== 'email-in-use') {
      throw error;
    }
    await resumeLogin(services, credentials, error);
  }
}

/** Leaves a login with credentials signed in. previousCredentials are the last that this function accepted. */
export async function ensureLogin(services, credentials, previousCredentials) {
  if (credentials.email !== previousCredentials?.email) {
    await createOrResumeLogin(services, credentials);
    return;
  }
  await signIn(services, previousCredentials);
  if (credentials.password !== previousCredentials.password) {
    await changePassword(services, {password: previousCredentials.password, newPassword: credentials.password});
  }
}
