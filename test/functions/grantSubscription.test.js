import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {createDentist, createEmployee, createLabOwner} from '../support/accounts';
import {readDocument} from '../support/adminDocuments';
import {TEST_PROJECT} from '../support/testProject';

const SCRIPT_PATH = require.resolve('../../functions/scripts/grantSubscription.js');

function runScript(email, expires) {
  const {projectId, host, emulators} = TEST_PROJECT;
  const scriptArguments = ['--project', projectId, '--email', email, '--expires', expires];
  return promisify(execFile)(process.execPath, [SCRIPT_PATH, ...scriptArguments], {
    env: {
      ...process.env,
      METADATA_SERVER_DETECTION: 'none',
      FIRESTORE_EMULATOR_HOST: `${host}:${emulators.firestore.port}`,
      FIREBASE_AUTH_EMULATOR_HOST: `${host}:${emulators.auth.port}`,
    },
  });
}

const buildFailure = message => ({code: 1, stderr: expect.stringContaining(message)});

describe('grant-subscription', () => {
  it.each([
    ['2031-06-30', Date.parse('2031-06-30T23:59:59.999Z')],
    ['never', null],
  ])('grants a subscription with --expires %s', async (expires, expiresAt) => {
    const {email, userId} = await createDentist({isSubscribed: false});

    await runScript(email, expires);

    const subscription = await readDocument(`subscriptions/${userId}`);
    expect(subscription).toEqual({id: userId, userId, active: true, productId: 'cuspline.invoiced', expiresAt});
  });

  it('fails for an employee', async () => {
    const employee = await createEmployee(await createLabOwner());

    await expect(runScript(employee.email, 'never')).rejects.toMatchObject(buildFailure('received employee'));
  });

  it.each([
    ['an unknown e-mail address', 'never', 'No registered account has email nobody@test.example'],
    ['a date that does not exist', '2031-02-30', '--expires must be a YYYY-MM-DD date'],
  ])('fails for %s', async (description, expires, expectedMessage) => {
    await expect(runScript('nobody@test.example', expires)).rejects.toMatchObject(buildFailure(expectedMessage));
  });
});
