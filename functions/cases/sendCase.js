import {FieldValue, getFirestore} from 'firebase-admin/firestore';
import * as z from 'zod';
import {defineMemberCallable} from '../common/callables.js';
import {getReference, readDocument, readDocumentBatch} from '../common/documents.js';
import {createRefusal, parseInput} from '../common/refusals.js';
import {idSchema} from '../domain/fields.js';
import {prescriptionSchema} from '../domain/prescription.js';
import {notifyUser} from '../notifications/notify.js';
import {buildSentDocuments} from './buildSentDocuments.js';
import {assertCaseAccess} from './caseGuards.js';
import {assertSendable, readReferences} from './prescriptionReferences.js';
import {buildStatusEvent} from './transitionDocuments.js';

const FIRST_CASE_NUMBER = 1001;

const inputSchema = z.object({
  caseId: idSchema,
  requestId: idSchema,
  estimatedTotalPrice: z.int('required').min(0, 'required'),
  // Parsed separately, so that fieldErrors are keyed by the path inside the prescription.
  prescription: z.looseObject({}, 'required'),
});

/** A repeated requestId is a client retry, which receives the response of the attempt that committed. */
async function readCommittedResponse(transaction, {caseId, requestId}) {
  const [statusEvent, casePrice] = await readDocumentBatch(
    [`cases/${caseId}/statusEvents/${requestId}`, `casePrices/${caseId}`],
    transaction,
  );
  if (statusEvent?.status !== 'sent') {
    throw createRefusal('case-already-sent', `caseId ${caseId} was sent by a request other than ${requestId}`);
  }
  return {caseNumber: casePrice.caseNumber, totalPrice: casePrice.totalPrice};
}

/** An upload may finish, on any device, after the sender's form read the photo's uploadState. */
function mergeUploadStates(prescription, storedDraft) {
  const isUploaded = ({storagePath}) =>
    storedDraft?.draftPhotos?.some(stored => stored.storagePath === storagePath && stored.uploadState === 'uploaded');
  const photos = prescription.photos.map(photo => (isUploaded(photo) ? {...photo, uploadState: 'uploaded'} : photo));
  return {...prescription, photos};
}

async function allocateCaseNumber(transaction, labId) {
  const counterPath = `caseCounters/${labId}`;
  const counter = await readDocument(counterPath, transaction);
  const caseNumber = counter ? counter.lastCaseNumber + 1 : FIRST_CASE_NUMBER;
  transaction.set(getReference(counterPath), {lastCaseNumber: caseNumber});
  return caseNumber;
}

function writeSentDocuments(transaction, {labCase, lines, photos, casePrice}, statusEvent) {
  const setDocument = (path, {id, ...fields}) => transaction.set(getReference(`${path}/${id}`), fields);
  setDocument('cases', labCase);
  setDocument('casePrices', casePrice);
  setDocument(`cases/${labCase.id}/statusEvents`, statusEvent);
  lines.forEach(line => setDocument(`cases/${labCase.id}/lines`, line));
  photos.forEach(photo => setDocument(`cases/${labCase.id}/photos`, photo));
}

/** An update fails the commit when its document was deleted after the read, so no case refers to a missing one. */
function updateReferences(transaction, {patient, labLink, serviceItems}, {id, caseNumber, remakeOf, sentAt}) {
  transaction.update(getReference(`patients/${patient.id}`), {hasCases: true, lastActivityAt: sentAt});
  transaction.update(getReference(`labLinks/${labLink.id}`), {lastSentAt: sentAt});
  for (const serviceItem of serviceItems.filter(({hasCases}) => !hasCases)) {
    transaction.update(getReference(`serviceItems/${serviceItem.id}`), {hasCases: true});
  }
  if (remakeOf) {
    const remakes = FieldValue.arrayUnion({caseId: id, caseNumber});
    transaction.update(getReference(`cases/${remakeOf.caseId}`), {remakes});
  }
}

function notifyParties(transaction, {labCase, casePrice}, dentist, estimatedTotalPrice) {
  const {totalPrice, currency} = casePrice;
  notifyUser(transaction, labCase.labOwnerId, {type: 'sent', labCase, actor: dentist});
  if (totalPrice !== estimatedTotalPrice) {
    const parameters = {estimatedTotalPrice, totalPrice, currency};
    notifyUser(transaction, dentist.userId, {type: 'priceChanged', labCase, actor: dentist, parameters});
  }
}

async function submitPrescription(transaction, request, dentist) {
  const {caseId, requestId, estimatedTotalPrice, prescription} = request;
  const [[storedCase, lab], references] = await Promise.all([
    // Locking the lab orders the send against the lab's deletion.
    readDocumentBatch([`cases/${caseId}`, `organizations/${prescription.labId}`], transaction),
    readReferences(prescription, dentist),
  ]);
  if (storedCase) {
    assertCaseAccess(dentist, caseId, storedCase);
    if (storedCase.status !== 'draft') {
      return readCommittedResponse(transaction, request);
    }
  }
  const sentAt = new Date();
  const createdAt = new Date(storedCase?.createdAt ?? sentAt);
  const submission = {
    ...references,
    lab,
    caseId,
    prescription: mergeUploadStates(prescription, storedCase),
    dentist,
    createdAt,
    sentAt,
  };
  assertSendable(submission);

  // Every send to a lab locks its counter, so this is the last read before the commit.
  const caseNumber = await allocateCaseNumber(transaction, prescription.labId);
  const documents = buildSentDocuments({...submission, caseNumber});
  const statusEvent = {id: requestId, ...buildStatusEvent(caseId, dentist, {toStatus: 'sent', at: sentAt})};
  writeSentDocuments(transaction, documents, statusEvent);
  updateReferences(transaction, references, documents.labCase);
  notifyParties(transaction, documents, dentist, estimatedTotalPrice);
  return {caseNumber, totalPrice: documents.casePrice.totalPrice};
}

export const sendCase = defineMemberCallable({inputSchema, roles: ['dentist']}, (input, dentist) => {
  const request = {...input, prescription: parseInput(prescriptionSchema, input.prescription)};
  return getFirestore().runTransaction(transaction => submitPrescription(transaction, request, dentist));
});
