export function getReportConfigQuery(labId) {
  return {documentPath: `reportConfigs/${labId}`, isPersisted: true};
}
