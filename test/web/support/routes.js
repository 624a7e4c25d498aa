import {randomUUID} from 'node:crypto';

/** Returns the app's routes {signedOut, main}, each a list of {name, path, roles, pageTitle}. */
export function readRouteTable(page) {
  return page.evaluate(() => window.loadRouteTable());
}

/** Returns role's Home and the routes that list role first, so that the roles together cover each route. */
export async function readRoutesOfRole(page, role) {
  const {main} = await readRouteTable(page);
  return main.filter(({name, roles}) => (name === 'Home' ? roles.includes(role) : roles[0] === role));
}

export function buildRoutePath({name, path}, {routeParams}) {
  // The form redirects to Case Detail for a case that has been sent.
  const params = name === 'Prescription' ? {caseId: randomUUID()} : routeParams;
  return `/${path}`.replace(/:(\w+)/g, (placeholder, parameterName) => {
    if (!params[parameterName]) {
      throw new Error(`routeParams has no ${parameterName}, which route ${name} requires`);
    }
    return params[parameterName];
  });
}

/** Opens path as the browser's history does, which is faster than loading the page again. */
export function openPath(page, path) {
  return page.evaluate(url => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}
