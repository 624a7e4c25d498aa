import {estimateTotalPrice} from './estimates';
import {buildDraftFields, buildFormValues} from './formValues';
import {buildSentFields} from './validation';

/** Creates the operations that write the values of form to outbox, and tracks whether any are unsaved. */
export function createDraftWriter(form, outbox, initialDraft) {
  const serializeForm = () => JSON.stringify(buildDraftFields(form.getValues()));
  let latestDraft = initialDraft;
  let savedText = serializeForm();
  let hasSaved = false;
  let isDeleted = false;

  async function saveDraft() {
    hasSaved = true;
    savedText = serializeForm();
    try {
      await outbox.saveDraft({...latestDraft, ...buildDraftFields(form.getValues())});
    } catch (error) {
      savedText = null;
      throw error;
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

    /** An unedited form follows the stored draft, since it may have opened on a cached copy that is out of date. */
    receiveDraft(draft) {
      const isEdited = hasSaved || serializeForm() !== savedText;
      if (!isEdited && draft.updatedAt !== latestDraft.updatedAt) {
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
