import {getControl} from './interactions';

export function getTimelineEntry(page, title) {
  return getControl(page, 'list', 'Timeline').getByRole('listitem').filter({hasText: title});
}
