import {spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {createServer} from 'node:net';
import path from 'node:path';

function runDevScript(env) {
  const scriptPath = path.join(__dirname, 'dev.mjs');
  const options = {env: {PATH: process.env.PATH, ...env}, encoding: 'utf8'};
  const {status, stderr} = spawnSync(process.execPath, [scriptPath], options);
  return {status, stderr};
}

it('names the variable to set when a port is in use', async () => {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const {port} = server.address();

  const result = runDevScript({API_PORT: String(port)});

  server.close();
  expect(result).toEqual({
    status: 1,
    stderr: `Port ${port} is in use: stop its program or set API_PORT.\n`,
  });
});

it('names the missing manifest of an unknown region', () => {
  expect(runDevScript({REGION: 'atlantis'})).toEqual({
    status: 1,
    stderr: 'REGION is "atlantis": add server/regions/atlantis.toml or name another region.\n',
  });
});
