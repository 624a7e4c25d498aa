import {updateDocument} from '../services/documents';

export function updateReportConfig({firebase}, {labId, ...fields}) {
  return updateDocument(firebase, `reportConfigs/${labId}`, fields);
}
