import {parseArgs} from 'node:util';
import {DEV_PROJECT} from '../devProject.mjs';
import {VIEWS} from './views.mjs';

/** Parses `[name filter…] [--locale fr-FR] [--view small-light]… [--scale 2] [--url http://…]`. */
export function parseOptions() {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      locale: {type: 'string', default: 'en-US'},
      view: {type: 'string', multiple: true, default: Object.keys(VIEWS)},
      scale: {type: 'string', default: '1'},
      url: {type: 'string', default: `http://${DEV_PROJECT.host}:3000`},
    },
  });
  const unknownViewName = values.view.find(viewName => !VIEWS[viewName]);
  if (unknownViewName) {
    throw new Error(`--view ${unknownViewName} is not one of ${Object.keys(VIEWS).join(', ')}.`);
  }
  if (!(Number(values.scale) > 0)) {
    throw new Error(`--scale ${values.scale} is not a positive number.`);
  }
  return {
    nameFilters: positionals,
    viewNames: values.view,
    contextOptions: {baseURL: values.url, locale: values.locale, deviceScaleFactor: Number(values.scale)},
  };
}
