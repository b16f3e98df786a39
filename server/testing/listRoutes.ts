import type {Router} from 'express';

import type {Feature, Routers} from '../src/feature';
import {createRouters} from '../src/http/createApp';

function routesOf(router: Router, prefix = ''): string[] {
  const names = router.stack.flatMap(({route}) => {
    if (!route) {
      throw new Error('Add routes directly to the routers, so that they can be listed');
    }
    return route.stack.map(({method}) => `${method.toUpperCase()} ${prefix}${route.path}`);
  });
  return [...new Set(names)];
}

/** Names such as `PATCH /admin/employees/:id`. */
export function listRoutes(features: Feature[]): Record<keyof Routers, string[]> {
  const {open, signedIn, admin} = createRouters(features);
  return {open: routesOf(open), signedIn: routesOf(signedIn), admin: routesOf(admin, '/admin')};
}
