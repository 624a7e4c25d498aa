export const VIEWPORTS = {narrow: {width: 390, height: 844}, wide: {width: 1360, height: 800}};
