import {PRODUCTION_STATUSES} from '../../../../functions/domain/caseStatus';

const LAB_ACTION_NAMES = {sent: ['accept'], accepted: ['delay', 'complete'], delayed: ['delay', 'complete']};
const DENTIST_ACTION_NAMES = {sent: ['cancel'], completed: ['remake'], cancelled: ['copy']};

/** Returns the actions that role has on a sent case, with the main one last. lab is undefined while it loads. */
export function getActionNames(role, {status, declineReason}, lab) {
  // A closed lab will never complete its accepted work, and the status machine allows no cancellation of it.
  if (role === 'dentist' && lab?.deletedAt && PRODUCTION_STATUSES.includes(status)) {
    return ['copy'];
  }
  if (status === 'sent' && role === 'dentist' && declineReason) {
    return ['cancel', 'changeLab'];
  }
  if (status === 'sent' && role === 'technician' && !declineReason) {
    return ['decline', 'accept'];
  }
  return (role === 'dentist' ? DENTIST_ACTION_NAMES : LAB_ACTION_NAMES)[status] ?? [];
}
