/** Splits an IANA name such as America/Argentina/Buenos_Aires into its city (title) and region (subtitle). */
export function describeTimeZone(timeZone) {
  const [city, ...regions] = timeZone.replace(/_/g, ' ').split('/').reverse();
  return {title: city, subtitle: regions.join(', ')};
}
