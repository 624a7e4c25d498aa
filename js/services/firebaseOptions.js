const SETTING_NAMES_BY_OPTION = {
  apiKey: 'FIREBASE_API_KEY',
  projectId: 'FIREBASE_PROJECT_ID',
  appId: 'FIREBASE_APP_ID',
};

export function parseFirebaseOptions(settings) {
  const missingNames = Object.values(SETTING_NAMES_BY_OPTION).filter(name => !settings[name]);
  if (missingNames.length > 0) {
    throw new Error(`.env must set ${missingNames.join(', ')} when the app is built`);
  }
  return Object.fromEntries(Object.entries(SETTING_NAMES_BY_OPTION).map(([option, name]) => [option, settings[name]]));
}
