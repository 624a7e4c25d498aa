import {parseArgs} from 'node:util';
import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import * as z from 'zod';
import {getReference, readDocument} from '../common/documents.js';
import {OWNER_ROLES} from '../domain/roles.js';
import {INVOICED_PRODUCT_ID} from '../domain/subscription.js';

const USAGE = 'Usage: npm run grant-subscription -- --project PROJECT_ID --email EMAIL --expires YYYY-MM-DD|never';

const optionsSchema = z.object({
  project: z.string('--project is required').min(1, '--project is required'),
  email: z.email('--email must be an e-mail address'),
  expires: z
    .string('--expires is required')
    .transform(text => (text === 'never' ? null : text))
    .pipe(z.iso.date('--expires must be a YYYY-MM-DD date or "never"').nullable()),
});

function parseOptions() {
  const {values} = parseArgs({
    options: {project: {type: 'string'}, email: {type: 'string'}, expires: {type: 'string'}},
  });
  const {data, error} = optionsSchema.safeParse(values);
  if (error) {
    throw new Error([...error.issues.map(issue => issue.message), USAGE].join('\n'));
  }
  return data;
}

async function readOwnerId(email) {
  const {users: logins} = await getAuth().getUsers([{email}]);
  const user = logins.length > 0 && (await readDocument(`users/${logins[0].uid}`));
  if (!user) {
    throw new Error(`No registered account has email ${email}`);
  }
  if (!OWNER_ROLES.includes(user.role)) {
    throw new Error(`role of ${email} must be one of ${OWNER_ROLES.join(', ')}, received ${user.role}`);
  }
  return user.id;
}

async function grantSubscription({project, email, expires}) {
  initializeApp({projectId: project});
  const userId = await readOwnerId(email.toLowerCase());
  const expiresAt = expires && new Date(`${expires}T23:59:59.999Z`);
  await getReference(`subscriptions/${userId}`).set({userId, active: true, productId: INVOICED_PRODUCT_ID, expiresAt});
  console.log(`Granted ${INVOICED_PRODUCT_ID} to ${email}. Expires: ${expiresAt?.toISOString() ?? 'never'}`);
}

try {
  await grantSubscription(parseOptions());
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
