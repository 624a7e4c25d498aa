function getPlanName({role, subscription}, texts) {
  if (role === 'employee') {
    return texts.labPlan;
  }
  return subscription ? (texts.products[subscription.productId] ?? texts.otherProduct) : texts.noPlan;
}

function getExpiryText({subscription, subscriptionState}, texts, {formatLongDate}) {
  const expiresAt = subscription?.expiresAt;
  if (subscriptionState === 'active') {
    return expiresAt ? texts.validUntil(formatLongDate(expiresAt)) : texts.noExpiry;
  }
  // A revoked subscription can lapse before its expiresAt.
  return expiresAt && expiresAt <= Date.now() ? texts.endedOn(formatLongDate(expiresAt)) : null;
}

export function describePlan(account, strings, formatters) {
  return {
    name: getPlanName(account, strings.subscription),
    expiryText: getExpiryText(account, strings.subscription, formatters),
  };
}
