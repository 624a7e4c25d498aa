const DRAFT_STATES_BY_SYNC_STATE = {
  queued: 'queued',
  sending: 'queued',
  refused: 'needsAttention',
  recovered: 'needsAttention',
};

/** Returns 'queued', 'needsAttention' or 'draft', from the outbox's state of draft. */
export function getDraftState(draft) {
  return DRAFT_STATES_BY_SYNC_STATE[draft.sync?.state] ?? 'draft';
}
