// Defines crypto.getRandomValues, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';

import {AppRegistry} from 'react-native';

import {name as appName} from './app.json';
import {App} from './src/App';
import {createRuntime} from './src/createRuntime';
import {createNativeServices} from './src/platform/createNativeServices';

// The runtime belongs to the process, so a recording continues when Android recreates the activity.
const runtime = createRuntime(createNativeServices());

function Root() {
  return <App runtime={runtime} />;
}

AppRegistry.registerComponent(appName, () => Root);
