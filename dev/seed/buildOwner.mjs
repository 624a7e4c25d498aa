import {getDateInDays, getDaysAgo, getInstant, TIME_ZONE} from './relativeDates.mjs';

export function buildSubscription(productId, remainingDayCount) {
  return {productId, expiresAt: getInstant(getDateInDays(remainingDayCount), '12:00')};
}

/**
 * Builds a subscribed dentist or technician. member is {userId, email, role, displayName}, and organization holds id,
 * name and any other field of its document.
 */
export function buildOwner(member, organization) {
  return {
    subscription: buildSubscription('cuspline.yearly', 214),
    ...member,
    organization: {
      kind: member.role === 'dentist' ? 'practice' : 'lab',
      ownerId: member.userId,
      connectCode: null,
      currency: 'USD',
      timeZone: TIME_ZONE,
      address: '',
      phone: '',
      licenseNumber: '',
      createdAt: getDaysAgo(516),
      deletedAt: null,
      ...organization,
    },
  };
}
