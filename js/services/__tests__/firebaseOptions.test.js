import {parseFirebaseOptions} from '../firebaseOptions';

const SETTINGS = {FIREBASE_API_KEY: 'key', FIREBASE_APP_ID: 'app', FIREBASE_PROJECT_ID: 'project'};

describe('parseFirebaseOptions', () => {
  it('maps the settings to Firebase options', () => {
    expect(parseFirebaseOptions(SETTINGS)).toEqual({apiKey: 'key', appId: 'app', projectId: 'project'});
  });

  it.each(Object.keys(SETTINGS))('names a missing %s', settingName => {
    expect(() => parseFirebaseOptions({...SETTINGS, [settingName]: ''})).toThrow(settingName);
  });
});
