import {readPracticeCases} from '../../../test/support/cases';
import {createScenario} from '../../../test/support/fixtures';
import {launchDevice, reconnectAndDrain} from './support/device';
import {buildDraft} from './support/documents';
import {blockNextSend, createBarrier} from './support/faults';
import {createPickedPhoto} from './support/media';

// Without timeouts, only the reconnection can end the wait for a hanging request.
jest.mock('../../services/settleRequest', () => ({settleRequest: request => request}));

let scenario;
let device;
let draft;

beforeEach(async () => {
  scenario = await createScenario();
  device = await launchDevice(scenario.dentist);
  draft = buildDraft(scenario);
});

it('repeats a send that is still hanging at reconnection', async () => {
  const hangingSend = blockNextSend();
  await device.sendCase(draft, scenario.crown.unitPrice);
  await hangingSend.reached;

  device.setIsOnline(false);
  await reconnectAndDrain(device);

  expect(await readPracticeCases(scenario.dentist)).toMatchObject([{status: 'sent'}]);
});

it('repeats an upload that is still hanging at reconnection', async () => {
  const hangingUpload = createBarrier();
  jest.spyOn(device.services.mediaStore, 'upload').mockImplementationOnce(hangingUpload.block);
  await device.addPhoto(draft.id, await createPickedPhoto());
  await hangingUpload.reached;

  device.setIsOnline(false);
  await reconnectAndDrain(device);

  expect(await readPracticeCases(scenario.dentist)).toMatchObject([{draftPhotos: [{uploadState: 'uploaded'}]}]);
});
