// Runs a module that imports src/.
// Usage: node dev/scripts/runModule.mjs [--jitless] FILE [ARGUMENT...]
import path from 'node:path';
import {runBundled} from './runBundled.mjs';

const commandArguments = process.argv.slice(2);
const isJitless = commandArguments[0] === '--jitless';
const [modulePath, ...args] = commandArguments.slice(isJitless ? 1 : 0);

// Ctrl-C reaches the child too. This process outlives it, to delete the bundle.
process.on('SIGINT', () => {});

const source = `import ${JSON.stringify(path.resolve(modulePath))};`;
const {status} = await runBundled(source, {isJitless, args});
process.exitCode = status ?? 1;
