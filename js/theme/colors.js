// Text on inverseSurface and on photos is the same in both modes, because those backgrounds are.
const sharedColors = {
  brand: '#1DB3B3',
  accent: '#FFA51F',
  onAccent: '#10262B',
  inverseSurface: '#073F43',
  inverseOnSurface: '#FFFFFF',
  inverseOnSurfaceVariant: '#BFE8E7',
  inverseSurfaceVariant: '#356467',
  inversePrimary: '#5FD4D4',
  toast: '#33464C',
  photoBackground: '#000000',
  photoScrim: 'rgba(16, 24, 27, 0.72)',
  onPhoto: '#FFFFFF',
  backdrop: 'rgba(4, 18, 20, 0.55)',
};

export const lightColors = {
  ...sharedColors,
  primary: '#0A7878',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E2F7F6',
  onPrimaryContainer: '#0A6B6B',
  background: '#F3F6F7',
  surface: '#FFFFFF',
  surfaceVariant: '#E4EBED',
  surfaceRaised: '#FFFFFF',
  onSurface: '#10262B',
  onSurfaceVariant: '#566A70',
  outline: '#84979C',
  outlineVariant: '#E1E8EA',
  fieldOutline: '#C3CFD2',
  error: '#B3261E',
  onError: '#FFFFFF',
  sideMenu: '#0A7878',
};

export const darkColors = {
  ...sharedColors,
  primary: '#5FD4D0',
  onPrimary: '#042B2C',
  primaryContainer: '#143C3E',
  onPrimaryContainer: '#8FE6E2',
  background: '#0B1618',
  surface: '#162528',
  surfaceVariant: '#213337',
  surfaceRaised: '#3A5157',
  onSurface: '#E8F1F2',
  onSurfaceVariant: '#A0B4B9',
  outline: '#71878C',
  outlineVariant: '#2E454A',
  fieldOutline: '#465C61',
  error: '#FFB0A8',
  onError: '#4A0E09',
  sideMenu: '#073F43',
};

/** Text and fill pairs for statuses and notices. Each has a contrast of at least 4.5:1. */
export const lightTones = {
  neutral: {text: '#46585E', fill: '#E8EDEF'},
  info: {text: '#1D56B3', fill: '#E4EEFF'},
  progress: {text: '#0A6B6B', fill: '#D9F5F3'},
  warning: {text: '#8A4B00', fill: '#FFEFD2'},
  success: {text: '#1B6B35', fill: '#DFF4E4'},
  danger: {text: '#B3261E', fill: '#FCE9E7'},
  inverse: {text: '#FFFFFF', fill: sharedColors.toast},
};

export const darkTones = {
  neutral: {text: '#C2D0D4', fill: '#293A3E'},
  info: {text: '#A9C8FF', fill: '#1A3052'},
  progress: {text: '#8FE6E2', fill: '#143C3E'},
  warning: {text: '#FFCB7D', fill: '#3F2D10'},
  success: {text: '#97DFAB', fill: '#183B24'},
  danger: {text: '#FFB0A8', fill: '#481E1B'},
  inverse: lightTones.inverse,
};
