// Metro for the browser preview. It shares the phone's Babel configuration and asset handling.
const path = require('node:path');
const {mergeConfig} = require('@react-native/metro-config');
const serveStatic = require('serve-static');
const phoneConfig = require('../metro.config');

const ROOT_DIRECTORY = path.join(__dirname, '..');

// Each URL prefix and the directory that it serves.
const STATIC_DIRECTORIES = {
  '/static/fonts/': 'src/assets/fonts',
  '/static/scenes/': 'dev/assets',
  '/static/sql.js/': 'node_modules/sql.js/dist',
  '/static/maplibre-gl/': 'node_modules/maplibre-gl/dist',
  '/': 'dev/preview/public',
};

function resolveRequest(context, moduleName, platform) {
  const webModuleName = moduleName === 'react-native' ? 'react-native-web' : moduleName;
  return context.resolveRequest({...context, preferNativePlatform: false}, webModuleName, platform);
}

function enhanceMiddleware(metroMiddleware) {
  const routes = Object.entries(STATIC_DIRECTORIES).map(([prefix, directory]) => ({
    prefix,
    serveFile: serveStatic(path.join(ROOT_DIRECTORY, directory), {extensions: ['html']}),
  }));
  return (request, response, next) => {
    const route = routes.find(({prefix}) => request.url.startsWith(prefix));
    if (!route) {
      metroMiddleware(request, response, next);
      return;
    }
    request.url = request.url.slice(route.prefix.length - 1);
    route.serveFile(request, response, () => metroMiddleware(request, response, next));
  };
}

module.exports = mergeConfig(phoneConfig, {
  // Build errors appear in the browser, so the terminal stays free for the other servers.
  reporter: {update: () => {}},
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest,
  },
  transformer: {assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry'},
  serializer: {getModulesRunBeforeMainModule: () => [], getPolyfills: () => []},
  server: {enhanceMiddleware},
});
