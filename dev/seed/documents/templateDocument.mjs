import {getDaysAgo} from '../relativeDates.mjs';

export function buildTemplateDocument(dentist, item, {name, materialDetail = '', details = {}}) {
  const template = {name, labId: item.labId, serviceItemId: item.id, materialDetail, details};
  return [`users/${dentist.userId}/templates`, {id: item.id, ...template, createdAt: getDaysAgo(60)}];
}
