import {randomUUID} from 'node:crypto';
import {generateCode} from '../../functions/common/generateCode';
import {DAY_MS} from '../../functions/domain/dates';
import {REPORT_SECTIONS} from '../../functions/domain/reports';
import {writeDocument} from './adminDocuments';
import {TEST_PROJECT} from './testProject';

async function callAuthEmulator(method, body) {
  const {host, emulators, projectId} = TEST_PROJECT;
  const response = await fetch(
    `http://${host}:${emulators.auth.port}/identitytoolkit.googleapis.com/v1/projects/${projectId}/${method}`,
    {
      method: 'POST',
      headers: {authorization: 'Bearer owner', 'content-type': 'application/json'},
      body: JSON.stringify(body),
    },
  );
  if (!response.ok) {
    throw new Error(`Auth emulator method ${method} returned HTTP ${response.status}: ${await response.text()}`);
  }
  return response.json();
}

export function generateCredentials() {
  return {email: `${randomUUID()}@test.example`, password: randomUUID()};
}

/** Creates a login without claims or documents, as an interrupted registration leaves it. */
export async function createLogin() {
  const credentials = generateCredentials();
  const {localId} = await callAuthEmulator('accounts', credentials);
  return {...credentials, userId: localId};
}

export function disableLogin({userId}) {
  return callAuthEmulator('accounts:update', {localId: userId, disableUser: true});
}

async function createMember({role, orgId, displayName, toothNotation = 'fdi', language = null}) {
  const login = await createLogin();
  const user = {email: login.email, role, displayName, orgId, toothNotation, language, createdAt: new Date()};
  await callAuthEmulator('accounts:update', {localId: login.userId, customAttributes: JSON.stringify({role, orgId})});
  await writeDocument(`users/${login.userId}`, user);
  return {...login, role, orgId, displayName};
}

export function setSubscriptionExpiry({userId}, expiresAt) {
  return writeDocument(`subscriptions/${userId}`, {
    userId,
    active: true,
    productId: 'cuspline.monthly',
    expiresAt: new Date(expiresAt),
  });
}

export function lapseSubscription(owner) {
  return setSubscriptionExpiry(owner, Date.now() - DAY_MS);
}

export function renewSubscription(owner) {
  return setSubscriptionExpiry(owner, Date.now() + 30 * DAY_MS);
}

async function createOwner({organizationName, currency = 'USD', timeZone = 'UTC', isSubscribed = true, ...member}) {
  const isLab = member.role === 'technician';
  const connectCode = isLab ? generateCode() : null;
  const owner = await createMember({...member, orgId: randomUUID()});
  await writeDocument(`organizations/${owner.orgId}`, {
    kind: isLab ? 'lab' : 'practice',
    name: organizationName,
    connectCode,
    ownerId: owner.userId,
    currency,
    timeZone,
    address: '',
    phone: '',
    licenseNumber: '',
    createdAt: new Date(),
    deletedAt: null,
  });
  if (isSubscribed) {
    await renewSubscription(owner);
  }
  return {...owner, organizationName, connectCode};
}

export function createDentist(overrides) {
  return createOwner({role: 'dentist', displayName: 'Dr Ada Okafor', organizationName: 'Harbour Dental', ...overrides});
}

export async function createLabOwner(overrides) {
  const labOwner = await createOwner({
    role: 'technician',
    displayName: 'Kenji Mori',
    organizationName: 'Northlight Lab',
    ...overrides,
  });
  const labId = labOwner.orgId;
  await writeDocument(`reportConfigs/${labId}`, {labId, sections: REPORT_SECTIONS, employeeVisible: false});
  return labOwner;
}

export function createEmployee(labOwner, overrides) {
  return createMember({role: 'employee', orgId: labOwner.orgId, displayName: 'Ines Duarte', ...overrides});
}
