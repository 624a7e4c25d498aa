const LAB_ACTION_NAMES = {sent: ['accept'], accepted: ['delay', 'complete'], delayed: ['delay', 'complete']};
const DENTIST_ACTION_NAMES = {sent: ['cancel'], completed: ['remake'], cancelled: ['copy']};

/** Returns the actions that role has on a sent case, with the main one last. */
export function getActionNames(role, {status, declineReason}) {
  if (status === 'sent' && role === 'dentist' && declineReason) {
    return ['cancel', 'changeLab'];
  }
  if (status === 'sent' && role === 'technician' && !declineReason) {
    return ['decline', 'accept'];
  }
  return (role === 'dentist' ? DENTIST_ACTION_NAMES : LAB_ACTION_NAMES)[status] ?? [];
}
