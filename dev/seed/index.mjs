import {parseArgs} from 'node:util';
import {getAuth} from 'firebase-admin/auth';
import {getReference, readDocument} from '../../functions/common/documents.js';
import {DEV_PROJECT, LOGINS} from '../devProject.mjs';
import {buildDemoBusiness} from './demo/buildDemoBusiness.mjs';
import {EXTREME_BUSINESS} from './demo/extremes.mjs';
import {clearProject, connectAdminApp, runWithoutTriggers} from './emulatorAdmin.mjs';
import {writeBusiness} from './writeBusiness.mjs';

// Written last and exported with the data, so an interrupted seed is cleared and repeated on the next start.
const COMPLETION_MARKER_PATH = 'devSeed/completion';

const {values: options} = parseArgs({options: {'if-missing': {type: 'boolean'}}});

connectAdminApp(DEV_PROJECT);
const isSkipped = options['if-missing'] && (await readDocument(COMPLETION_MARKER_PATH));
if (!isSkipped) {
  const business = buildDemoBusiness();
  console.log(`Seeding ${DEV_PROJECT.projectId} with ${business.casePlans.length} cases…`);
  await runWithoutTriggers(DEV_PROJECT, async () => {
    await clearProject(DEV_PROJECT);
    const writeOptions = {projectId: DEV_PROJECT.projectId, password: LOGINS.password};
    await writeBusiness(business, writeOptions);
    await writeBusiness(EXTREME_BUSINESS, writeOptions);
    await getAuth().createUser({email: 'unregistered@dentist.example', password: LOGINS.password});
    await getReference(COMPLETION_MARKER_PATH).set({completedAt: new Date()});
  });
}
