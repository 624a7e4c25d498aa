import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {getReference} from '../../functions/common/documents.js';
import {getThumbnailPath} from '../../functions/domain/photoPaths.js';
import {incrementMonthlyStats} from '../../functions/reports/incrementMonthlyStats.js';
import {createMediaFiles} from '../functions/mediaFiles.js';
import {buildAccountDocuments} from './documents/accountDocuments.mjs';
import {buildCaseDocuments, numberCasePlans} from './documents/caseDocuments.mjs';
import {buildDraftDocument} from './documents/draftDocument.mjs';
import {listUploads} from './documents/planPhotos.mjs';
import {buildReferencedDocuments} from './documents/referencedDocuments.mjs';
import {renderPhoto} from './illustrations/renderPhoto.mjs';

const ITEMS_PER_BATCH = 250;

async function forEachChunk(items, handleChunk) {
  for (let startIndex = 0; startIndex < items.length; startIndex += ITEMS_PER_BATCH) {
    await handleChunk(items.slice(startIndex, startIndex + ITEMS_PER_BATCH));
  }
}

function writeInBatches(items, addWrite) {
  return forEachChunk(items, chunk => {
    const batch = getFirestore().batch();
    chunk.forEach(item => addWrite(batch, item));
    return batch.commit();
  });
}

function addDocument(batch, [collectionPath, {id, ...fields}]) {
  batch.set(getReference(`${collectionPath}/${id}`), fields);
}

function listStoredDocuments({documents, omitsSubcollections}) {
  return documents.filter(([collectionPath]) => !(omitsSubcollections && collectionPath.startsWith('cases/')));
}

/** Batches by document, because one case with a long thread exceeds the size of a request. */
async function writeCases(casePlans) {
  const builtCases = casePlans.map(plan => ({...plan, ...buildCaseDocuments(plan)}));
  await writeInBatches(builtCases.flatMap(listStoredDocuments), addDocument);
  await writeInBatches(
    builtCases.filter(({statsContribution}) => statsContribution),
    (batch, {lab, statsContribution}) => incrementMonthlyStats(batch, lab.id, statsContribution),
  );
}

async function createLogin({userId, email, role, organization}, password) {
  await getAuth().createUser({uid: userId, email, password});
  await getAuth().setCustomUserClaims(userId, {role, orgId: organization.id});
}

async function storeUpload(mediaFiles, {path, svg, uploaderId}) {
  const {photo, thumbnail} = await renderPhoto(svg);
  await mediaFiles.writeFile(path, photo, uploaderId);
  await mediaFiles.writeFile(getThumbnailPath(path), thumbnail, uploaderId);
}

/**
 * Writes business through the default admin app. business is {members, serviceItems, patients, casePlans}, and
 * optionally draftPlans and extraDocuments. A document is [collectionPath, {id, ...fields}] throughout the seed.
 */
export async function writeBusiness(business, {projectId, password}) {
  const {members, draftPlans = [], extraDocuments = []} = business;
  const casePlans = numberCasePlans(business.casePlans);
  const documents = [
    ...members.flatMap(buildAccountDocuments),
    ...buildReferencedDocuments({...business, casePlans}),
    ...draftPlans.map(buildDraftDocument),
    ...extraDocuments,
  ];
  const mediaFiles = createMediaFiles(projectId);
  await Promise.all([
    ...members.map(member => createLogin(member, password)),
    ...[...casePlans, ...draftPlans].flatMap(listUploads).map(upload => storeUpload(mediaFiles, upload)),
    writeInBatches(documents, addDocument),
    forEachChunk(casePlans, writeCases),
  ]);
}
