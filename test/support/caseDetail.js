import {randomUUID} from 'node:crypto';
import {screen, waitFor} from '@testing-library/react-native';
import {callAs} from './clients';
import {launchApp} from './phoneApp';

/** Waits for the timeline entry whose text matches name. */
export function findTimelineEntry(name, view = screen) {
  return view.findByRole('listitem', {name});
}

export async function waitForCaseToLoad(view = screen) {
  await findTimelineEntry('Sent', view);
  await view.findByRole('img', {name: /^Tooth chart/});
  await waitFor(() => expect(view.queryAllByRole('progressbar', {name: 'Loading'}).length).toBe(0));
}

/** Launches account's app on the Case Detail of labCase, and waits until all of it has loaded. */
export async function openCaseDetail(account, labCase) {
  const app = await launchApp({account, path: `cases/${labCase.id}`});
  await waitForCaseToLoad(app.view);
  return app;
}

export function amendFirstLine(dentist, labCase, lineUpdates) {
  const lineId = labCase.lineSummaries[0].id;
  return callAs(dentist, 'amendCase', {caseId: labCase.id, requestId: randomUUID(), lineId, lineUpdates});
}
