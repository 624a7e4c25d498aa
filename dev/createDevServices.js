import {createFirebaseClient} from '../js/services/firebaseClient';
import {connectEmulators} from './connectEmulators';
import {createFakeMediaStore} from './fakeMediaStore';
import {createFakeSubscriptionService} from './fakeSubscriptionService';

/** Creates the app's services on the emulators of project. getMode(fakeName) selects how each fake behaves. */
export function createDevServices({project, storage, getMode, appName}) {
  const {projectId, host, emulators} = project;
  const firebase = createFirebaseClient({options: {projectId, apiKey: 'demo-api-key'}, storage, appName});
  const mediaUrl = `http://${host}:${emulators.functions.port}/${projectId}/us-central1/media`;
  connectEmulators(firebase, project);
  return {
    firebase,
    storage,
    mediaStore: createFakeMediaStore({firebase, mediaUrl, getMode: () => getMode('media')}),
    subscriptionService: createFakeSubscriptionService({firebase, getMode: () => getMode('store')}),
  };
}
