import {estimateTotalPrice} from './estimates';
import {buildDraftFields, buildFormValues} from './formValues';
import {buildSentFields} from './validation';

/** Creates the operations that write the values of form to outbox, and tracks whether any are unsaved. */
export function createDraftWriter(form, outbox, initialDraft) {
  const serializeForm = () => JSON.stringify(buildDraftFields(form.getValues()));
  let latestDraft = initialDraft;
  let savedText = serializeForm();
  let savedUpdatedAt = 0;
  let pendingSaveCount = 0;
  let isDeleted = false;

  async function saveDraft() {
    pendingSaveCount += 1;
    savedText = serializeForm();
    try {
      savedUpdatedAt = await outbox.saveDraft({...latestDraft, ...buildDraftFields(form.getValues())});
    } catch (error) {
      savedText = null;
      throw error;
    } finally {
      pendingSaveCount -= 1;
    }
  }

  return {
    saveDraft,

    /** A patient is the first input, so a form without one holds nothing to keep. */
    async saveChanges() {
      if (!isDeleted && form.getValues('patientId') && serializeForm() !== savedText) {
        await saveDraft();
      }
    },

    /** A form without unsaved edits follows a later save from another device, which it would otherwise overwrite. */
    receiveDraft(draft) {
      const hasUnsavedEdits = pendingSaveCount > 0 || serializeForm() !== savedText;
      const isLaterSave = draft.updatedAt !== latestDraft.updatedAt && draft.updatedAt > savedUpdatedAt;
      if (isLaterSave && !hasUnsavedEdits) {
        form.reset(buildFormValues(draft), {keepErrors: true, keepIsSubmitted: true, keepSubmitCount: true});
        savedText = serializeForm();
      }
      latestDraft = draft;
    },

    sendCase(references) {
      const values = form.getValues();
      const estimatedTotalPrice = estimateTotalPrice(values.lines, references.serviceItems);
      return outbox.sendCase({...latestDraft, ...buildSentFields(values, references)}, estimatedTotalPrice);
    },

    async deleteDraft() {
      isDeleted = true;
      try {
        await outbox.deleteDraft(latestDraft);
      } catch (error) {
        isDeleted = false;
        throw error;
      }
    },
  };
}
