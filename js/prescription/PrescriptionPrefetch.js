export function PrescriptionPrefetch() {
  return null;
}
