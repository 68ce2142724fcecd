const APP_SCHEME_PREFIX = 'flambeau://';

export function createLinking(routes, webBaseUrl) {
  const linkedRoutes = routes.filter(({ path }) => path);
  return {
    prefixes: [APP_SCHEME_PREFIX, webBaseUrl],
    config: {
      // Keeps the map under a linked screen, so that Back has somewhere to go.
      initialRouteName: 'Tabs',
      screens: { Tabs: '', ...Object.fromEntries(linkedRoutes.map(({ name, path }) => [name, path])) },
    },
  };
}
