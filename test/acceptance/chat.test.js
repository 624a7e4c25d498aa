import {openChat, sendText} from '../support/chat';
import {createScenario, createSentCase} from '../support/fixtures';

// Both apps stay rendered, but the testing library fires events only in the one that was rendered last.
it.each([
  ['dentist', 'labOwner'],
  ['labOwner', 'dentist'],
])('acceptance check 10: the %s sees the %s’s reply live, with read marks', async (askerName, replierName) => {
  const scenario = await createScenario();
  const labCase = await createSentCase(scenario);
  const {view: askerView} = await openChat(scenario[askerName], labCase);
  await sendText('Is A2 the right shade?');
  const {view: replierView} = await openChat(scenario[replierName], labCase);

  await sendText('Yes, it is.');

  await replierView.findByText('Is A2 the right shade?');
  await askerView.findByText('Yes, it is.');
  expect(await askerView.findAllByLabelText('Read')).toHaveLength(1);
  expect(await replierView.findAllByLabelText('Read')).toHaveLength(1);
});
