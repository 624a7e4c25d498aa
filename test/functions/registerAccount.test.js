import {createDentist, createLogin} from '../support/accounts';
import {readDocument} from '../support/adminDocuments';
import {callAs, getClient} from '../support/clients';

const LAB_REGISTRATION = {
  role: 'technician',
  displayName: 'Kenji Mori',
  organizationName: 'Northlight Lab',
  currency: 'JPY',
  timeZone: 'Asia/Tokyo',
};

describe('registerAccount', () => {
  it('creates a lab with a connect code', async () => {
    const login = await createLogin();

    const {orgId} = await callAs(login, 'registerAccount', LAB_REGISTRATION);

    expect(await readDocument(`organizations/${orgId}`)).toMatchObject({
      kind: 'lab',
      name: 'Northlight Lab',
      ownerId: login.userId,
      currency: 'JPY',
      connectCode: expect.stringMatching(/^[2-9A-HJKMNP-Z]{8}$/),
    });
  });

  it('sets the role and orgId claims', async () => {
    const login = await createLogin();
    const {auth} = await getClient(login);

    const {orgId} = await callAs(login, 'registerAccount', LAB_REGISTRATION);

    const {claims} = await auth.currentUser.getIdTokenResult(true);
    expect(claims).toMatchObject({role: 'technician', orgId});
  });

  it('returns the same orgId when the request is retried', async () => {
    const login = await createLogin();
    const firstResponse = await callAs(login, 'registerAccount', LAB_REGISTRATION);

    const secondResponse = await callAs(login, 'registerAccount', LAB_REGISTRATION);

    expect(secondResponse).toEqual(firstResponse);
  });

  it('refuses to change the role of a registered user', async () => {
    const dentist = await createDentist();

    const request = callAs(dentist, 'registerAccount', LAB_REGISTRATION);

    await expect(request).rejects.toMatchObject({details: {errorCode: 'already-registered'}});
  });

  it.each([
    ['role', 'employee'],
    ['displayName', '   '],
    ['currency', 'ZZZ'],
    ['timeZone', 'Mars/Olympus'],
  ])('refuses %s %j', async (fieldName, value) => {
    const login = await createLogin();

    const request = callAs(login, 'registerAccount', {...LAB_REGISTRATION, [fieldName]: value});

    await expect(request).rejects.toMatchObject({details: {fieldErrors: {[fieldName]: 'required'}}});
  });
});
