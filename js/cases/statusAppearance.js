export const STATUS_TONES = {
  draft: 'neutral',
  queued: 'neutral',
  sent: 'info',
  accepted: 'progress',
  delayed: 'warning',
  completed: 'success',
  cancelled: 'neutral',
};

export const STATUS_ICONS = {
  draft: 'pencil-outline',
  queued: 'clock-outline',
  sent: 'send-outline',
  accepted: 'progress-wrench',
  delayed: 'clock-alert-outline',
  completed: 'check-circle-outline',
  cancelled: 'close-circle-outline',
};
