import {failNextRequest} from '../../../../test/support/requestFailures';
import {waitForState} from './device';
import {buildDraft} from './documents';
import {failWrite} from './faults';
import {createPickedPhoto} from './media';

// A step takes ({scenario, device, model}, {choice, label}). choice selects among candidates, and label is unique in
// the schedule. A step records in model only what the outbox has accepted.

function selectCase({model}, choice, isCandidate) {
  const candidates = model.cases.filter(isCandidate);
  return candidates[choice % candidates.length];
}

/** Selects one of up to two open forms. A new form enters the model with its first accepted change. */
function selectForm({scenario, model}, choice) {
  const forms = model.cases.filter(({status}) => status === 'draft');
  return forms[choice % 2] ?? {status: 'draft', draft: buildDraft(scenario, {patientId: model.patient.id})};
}

function recordCase({model}, modelCase, changes) {
  Object.assign(modelCase, changes);
  model.cases = [...new Set([...model.cases, modelCase])];
}

export const USER_STEPS = {
  async editPatient({device, model}, {label}) {
    const patient = {...model.patient, fullName: label};
    await device.savePatient(patient);
    model.patient = patient;
  },

  async editDraft(context, {choice, label}) {
    const form = selectForm(context, choice);
    const draft = {...form.draft, notes: label};
    await context.device.saveDraft(draft);
    recordCase(context, form, {draft});
  },

  async addPhoto(context, {choice, label}) {
    const form = selectForm(context, choice);
    const photo = await context.device.addPhoto(form.draft.id, await createPickedPhoto(label));
    context.model.labelsByPath[photo.storagePath] = label;
    recordCase(context, form, {draft: {...form.draft, draftPhotos: [...form.draft.draftPhotos, photo]}});
  },

  async removePhoto(context, {choice}) {
    const form = selectCase(context, choice, ({status, draft}) => status === 'draft' && draft.draftPhotos.length > 0);
    if (form) {
      const [photo, ...draftPhotos] = form.draft.draftPhotos;
      await context.device.removePhoto(photo);
      recordCase(context, form, {draft: {...form.draft, draftPhotos}});
    }
  },

  async deleteDraft(context, {choice}) {
    const form = selectForm(context, choice);
    await context.device.deleteDraft(form.draft);
    recordCase(context, form, {status: 'deleted'});
  },

  async sendCase(context, {choice}) {
    const form = selectForm(context, choice);
    await context.device.sendCase(form.draft, context.scenario.crown.unitPrice);
    recordCase(context, form, {status: 'sent', patientName: context.model.patient.fullName});
    context.model.sentCaseIds.push(form.draft.id);
  },

  async withdrawSend(context, {choice}) {
    const sentCase = selectCase(context, choice, ({status}) => status === 'sent');
    if (sentCase && (await context.device.withdrawSend(sentCase.draft.id))) {
      recordCase(context, sentCase, {status: 'draft', patientName: undefined});
      context.model.sentCaseIds = context.model.sentCaseIds.filter(caseId => caseId !== sentCase.draft.id);
    }
  },

  async sendTextMessage({device, model}, {label}) {
    await device.sendMessage({caseId: model.chatCaseId, text: label});
    model.textMessages.push(label);
  },

  async sendPhotoMessage({device, model}, {label}) {
    const attachment = await device.attachPhoto(model.chatCaseId, await createPickedPhoto(label));
    await device.sendMessage({caseId: model.chatCaseId, text: label, attachment});
    model.photoMessages.push(label);
  },
};

export const SYSTEM_STEPS = {
  disconnect: ({device}) => device.setIsOnline(false),
  restartApp: ({device}) => device.restart(),
  failStorageWrite: ({device}, {choice}) => failWrite(device, choice + 1),
  dropSendResponse: () => failNextRequest('/sendCase', {isDelivered: true}),

  toggleMediaFailure({device: {services}}) {
    services.mediaStore.isFailing = !services.mediaStore.isFailing;
  },

  /** Reconnects, and waits until the first `choice` entries have been replayed. */
  reconnect({device}, {choice}) {
    const entryIds = device.store.getQueue().entries.map(entry => entry.id);
    const awaitedIds = entryIds.slice(0, choice);
    device.setIsOnline(true);
    return waitForState(device, ({queue}) => !queue.entries.some(entry => awaitedIds.includes(entry.id)));
  },
};
