import {getAuth} from 'firebase-admin/auth';
import {HttpsError, onRequest} from 'firebase-functions/https';
import {authorizeMember} from '../../functions/common/authorization.js';
import {readDocument} from '../../functions/common/documents.js';
import {canAccessCase} from '../../functions/domain/caseAccess.js';
import {MAX_PHOTO_BYTES} from '../../functions/domain/limits.js';
import {getCaseIdFromPath} from '../../functions/domain/photoPaths.js';
import {ROLES} from '../../functions/domain/roles.js';
import {createMediaFiles} from './mediaFiles.js';

const mediaFiles = createMediaFiles(process.env.GCLOUD_PROJECT);

async function authenticateCaller(request) {
  const idToken = request.get('authorization')?.replace('Bearer ', '') ?? '';
  const token = await getAuth()
    .verifyIdToken(idToken)
    .catch(error => {
      throw new HttpsError('unauthenticated', error.message);
    });
  return authorizeMember({uid: token.uid, token}, ROLES);
}

async function assertCaseAccess(caller, path, method) {
  const caseId = getCaseIdFromPath(path);
  if (!caseId) {
    throw new HttpsError('invalid-argument', `path must lie directly under cases/{caseId}/, received ${path}`);
  }
  const labCase = await readDocument(`cases/${caseId}`);
  // The files of a deleted draft have no case left to check against, and may only be removed.
  const isAllowed = labCase ? canAccessCase(caller, labCase) : method === 'DELETE';
  if (!isAllowed) {
    throw new HttpsError('permission-denied', `User ${caller.userId} is not a reader of caseId ${caseId}`);
  }
}

async function assertUploader(caller, path) {
  const uploaderId = await mediaFiles.readUploaderId(path);
  if (uploaderId && uploaderId !== caller.userId) {
    throw new HttpsError('permission-denied', `User ${caller.userId} did not upload path ${path}`);
  }
}

async function handleDownload({path}) {
  const base64 = await mediaFiles.readBase64(path);
  if (base64 === null) {
    throw new HttpsError('not-found', `No file exists at path ${path}`);
  }
  return `data:image/jpeg;base64,${base64}`;
}

async function handleUpload({caller, path, content}) {
  const byteCount = content?.length ?? 0;
  if (byteCount === 0 || byteCount > MAX_PHOTO_BYTES) {
    throw new HttpsError('invalid-argument', `The body must have 1 to ${MAX_PHOTO_BYTES} bytes, received ${byteCount}`);
  }
  await assertUploader(caller, path);
  await mediaFiles.writeFile(path, content, caller.userId);
}

async function handleRemoval({caller, path}) {
  await assertUploader(caller, path);
  await mediaFiles.removeFile(path);
}

const HANDLERS_BY_METHOD = {GET: handleDownload, PUT: handleUpload, DELETE: handleRemoval};

async function handleRequest(request) {
  const handleMethod = HANDLERS_BY_METHOD[request.method];
  if (!handleMethod) {
    throw new HttpsError('invalid-argument', `method must be GET, PUT or DELETE, received ${request.method}`);
  }
  const path = String(request.query.path);
  const caller = await authenticateCaller(request);
  await assertCaseAccess(caller, path, request.method);
  return handleMethod({caller, path, content: request.rawBody});
}

/** The server of the fake MediaStore: GET, PUT and DELETE of the file named by the path query parameter. */
export const media = onRequest({cors: true}, async (request, response) => {
  response.type('text/plain');
  try {
    response.send(await handleRequest(request));
  } catch (error) {
    response.status(error.httpErrorCode?.status ?? 500).send(error.message);
  }
});
