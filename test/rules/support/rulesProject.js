import {readFileSync} from 'node:fs';
import {initializeTestEnvironment} from '@firebase/rules-unit-testing';
import {initializeApp} from 'firebase/app';
import {connectFirestoreEmulator, doc, getFirestore, setLogLevel, writeBatch} from 'firebase/firestore';
import {TEST_PROJECT} from '../../support/testProject';
import {CALLERS} from './callers';
import {DOCUMENTS} from './documents';
import {buildQuery} from './requests';

const EMULATOR = {host: TEST_PROJECT.host, port: TEST_PROJECT.emulators.firestore.port};

export const RULES = readFileSync(require.resolve('../../../firestore.rules'), 'utf8');

function createCallerFirestore(environment, {userId, claims}) {
  return (claims ? environment.authenticatedContext(userId, claims) : environment.unauthenticatedContext()).firestore();
}

/** Loads rules and DOCUMENTS into projectId before the file's tests. Files run in parallel, so each needs its own id. */
export function setUpRulesProject(projectId, rules = RULES) {
  const adminFirestore = getFirestore(initializeApp({projectId}, projectId));
  connectFirestoreEmulator(adminFirestore, EMULATOR.host, EMULATOR.port, {mockUserToken: 'owner'});
  const firestoreByCaller = {};
  let environment;

  function getCallerFirestore(callerName) {
    firestoreByCaller[callerName] ??= createCallerFirestore(environment, CALLERS[callerName]);
    return firestoreByCaller[callerName];
  }

  /** Writes each document without rules, or deletes it when its fields are null. */
  function seedDocuments(fieldsByPath) {
    const batch = writeBatch(adminFirestore);
    for (const [path, fields] of Object.entries(fieldsByPath)) {
      if (fields) {
        batch.set(doc(adminFirestore, path), fields);
      } else {
        batch.delete(doc(adminFirestore, path));
      }
    }
    return batch.commit();
  }

  beforeAll(async () => {
    // The SDK logs a warning for every denied write.
    setLogLevel('error');
    environment = await initializeTestEnvironment({projectId, firestore: {...EMULATOR, rules}});
    await environment.clearFirestore();
    await seedDocuments(DOCUMENTS);
  });

  return {
    coverageUrl: `http://${EMULATOR.host}:${EMULATOR.port}/emulator/v1/projects/${projectId}:ruleCoverage`,
    seedDocuments,
    getReference: (callerName, path) => doc(getCallerFirestore(callerName), path),
    getQuery: (callerName, collectionPath, filters) =>
      buildQuery(getCallerFirestore(callerName), collectionPath, filters),
  };
}
