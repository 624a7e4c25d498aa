/** Roles that own an organization and pay for its subscription. */
export const OWNER_ROLES = ['dentist', 'technician'];
export const LAB_ROLES = ['technician', 'employee'];
export const ROLES = ['dentist', ...LAB_ROLES];

export function getSide(role) {
  return role === 'dentist' ? 'practice' : 'lab';
}

export function getOtherSide(side) {
  return side === 'practice' ? 'lab' : 'practice';
}
