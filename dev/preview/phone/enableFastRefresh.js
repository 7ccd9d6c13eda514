// The entry imports this module first: react-refresh must hook in before React DOM loads.
import HMRClient from 'metro-runtime/modules/HMRClient';
import * as refreshRuntime from 'react-refresh/runtime';

// An edit during a Playwright test must not change the page under it.
if (!navigator.webdriver) {
  refreshRuntime.injectIntoGlobalHook(window);
  window.__ReactRefresh = {...refreshRuntime, performFullRefresh: () => location.reload()};

  const client = new HMRClient(`ws://${location.host}/hot`);
  const entryPoints = [document.getElementById('bundle').src];
  client.on('error', error => console.error(error.message));
  client.send(JSON.stringify({type: 'register-entrypoints', entryPoints}));
  client.enable();
}
