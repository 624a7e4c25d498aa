import {formatCode} from '../../functions/domain/codes';
import {MAX_FAILED_CODE_ATTEMPTS} from '../../functions/domain/limits';
import {createDentist, createLabOwner} from '../support/accounts';
import {readDocument, updateDocument, writeDocument} from '../support/adminDocuments';
import {callAs} from '../support/clients';
import {buildInputRefusal, buildRefusal, getOutcome} from './support/refusals';

// Generated codes never contain 0.
const UNKNOWN_CODE = '00000000';

let dentist;
let labOwner;

const redeemCode = code => callAs(dentist, 'redeemConnectCode', {code});
const getLabLinkPath = () => `labLinks/${dentist.orgId}_${labOwner.orgId}`;
const setFailedAttempts = (failedAttemptCount, expiresAt = new Date('2100-01-01')) =>
  writeDocument(`rateLimits/${dentist.userId}`, {failedAttemptCount, expiresAt});

beforeEach(async () => {
  [dentist, labOwner] = await Promise.all([createDentist(), createLabOwner()]);
});

describe('redeemConnectCode', () => {
  it('links the practice to the lab', async () => {
    await redeemCode(labOwner.connectCode);

    expect(await readDocument(getLabLinkPath())).toMatchObject({
      practiceId: dentist.orgId,
      labId: labOwner.orgId,
      lastSentAt: null,
    });
  });

  it('accepts the code in lower case with a hyphen and spaces', async () => {
    expect(await redeemCode(` ${formatCode(labOwner.connectCode).toLowerCase()} `)).toEqual({labId: labOwner.orgId});
  });

  it('leaves an existing link unchanged', async () => {
    await redeemCode(labOwner.connectCode);
    await updateDocument(getLabLinkPath(), {lastSentAt: new Date()});
    const labLink = await readDocument(getLabLinkPath());

    await redeemCode(labOwner.connectCode);

    expect(await readDocument(getLabLinkPath())).toEqual(labLink);
  });

  it.each([
    [UNKNOWN_CODE, buildRefusal('code-not-found')],
    ['ABC', buildInputRefusal({code: 'invalid-code-format:8'})],
    [null, buildInputRefusal({code: 'required'})],
  ])('refuses code %j', async (code, expectedRefusal) => {
    await expect(redeemCode(code)).rejects.toMatchObject(expectedRefusal);
  });
});

describe('the limit on failed code entries', () => {
  it('refuses a correct code once it is reached', async () => {
    await setFailedAttempts(MAX_FAILED_CODE_ATTEMPTS - 1);

    await getOutcome(redeemCode(UNKNOWN_CODE));

    await expect(redeemCode(labOwner.connectCode)).rejects.toMatchObject(buildRefusal('too-many-attempts'));
  });

  it('answers only one of several concurrent entries when one attempt remains', async () => {
    await setFailedAttempts(MAX_FAILED_CODE_ATTEMPTS - 1);

    const outcomes = await Promise.all(Array.from({length: 3}, () => getOutcome(redeemCode(UNKNOWN_CODE))));

    expect(outcomes.sort()).toEqual(['code-not-found', 'too-many-attempts', 'too-many-attempts']);
  });

  it('is not reset by a correct code', async () => {
    await setFailedAttempts(4);

    await redeemCode(labOwner.connectCode);

    expect(await readDocument(`rateLimits/${dentist.userId}`)).toMatchObject({failedAttemptCount: 4});
  });

  it('restarts after its window has expired', async () => {
    await setFailedAttempts(MAX_FAILED_CODE_ATTEMPTS, new Date('2020-01-01'));

    await getOutcome(redeemCode(UNKNOWN_CODE));

    expect(await readDocument(`rateLimits/${dentist.userId}`)).toMatchObject({failedAttemptCount: 1});
  });
});
