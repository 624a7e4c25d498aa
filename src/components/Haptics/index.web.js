const VIBRATION_PATTERNS_MS = {selection: [5], success: [10, 60, 10], error: [30, 60, 30]};

export function triggerHaptic(kind) {
  // Safari has no Vibration API, and Chromium logs an error for a call before the first user gesture.
  if (navigator.userActivation?.hasBeenActive) {
    navigator.vibrate?.(VIBRATION_PATTERNS_MS[kind]);
  }
}
