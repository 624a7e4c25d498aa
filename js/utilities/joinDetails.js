/** Joins the parts of a one-line summary, and skips the empty ones. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}
