export function getOtherOrganizationName({practiceName, labName}, side) {
  return side === 'lab' ? practiceName : labName;
}
