import {SERVER_MODES} from './respondInMode';
import {startFixtureServer} from './startFixtureServer';

const DEFAULT_PORT = 8010;

startFixtureServer(Number(process.env.FIXTURE_PORT ?? DEFAULT_PORT)).then(({url}) => {
  console.log(`Fixture server: ${url}`);
  console.log(`Switch it with: curl -X PUT -d MODE ${url}/mode (${SERVER_MODES.join(', ')})`);
});
