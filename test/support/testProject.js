import firebaseConfig from '../../firebase.test.json';

export const TEST_PROJECT = {projectId: 'demo-cuspline-test', emulators: firebaseConfig.emulators, host: '127.0.0.1'};
