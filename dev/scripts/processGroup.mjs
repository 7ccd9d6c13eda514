import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {ROOT_DIRECTORY} from './paths.mjs';
import {SetupError} from './SetupError.mjs';

const KILL_TIMEOUT_MS = 5000;

/** The last lines of a failed command hold its reason. */
const OUTPUT_TAIL_LENGTH = 4000;

function getIsRunning(child) {
  return child.exitCode === null && child.signalCode === null;
}

/** Signals the child and its own children, which share its POSIX process group. */
function signalProcessTree(child, signal) {
  try {
    process.kill(-child.pid, signal);
  } catch (error) {
    if (error.code !== 'ESRCH') {
      throw error;
    }
  }
}

async function stopChild(child) {
  const timer = setTimeout(() => signalProcessTree(child, 'SIGKILL'), KILL_TIMEOUT_MS);
  const exit = once(child, 'exit');
  signalProcessTree(child, 'SIGTERM');
  await exit;
  clearTimeout(timer);
}

/** Starts child processes that stop together, at the latest when this process exits. */
export function createProcessGroup() {
  const children = [];
  let isStopped = false;
  const listRunningChildren = () => children.filter(getIsRunning);
  process.once('exit', () =>
    listRunningChildren().forEach(child => signalProcessTree(child, 'SIGKILL')),
  );

  /**
   * Starts a command. `exit` resolves with its exit code and, unless `isOutputShown`, its output.
   *
   * @param {string[]} commandLine
   * @param {{env?: object, isOutputShown?: boolean}} [options]
   */
  function startCommand([command, ...args], {env, isOutputShown = false} = {}) {
    if (isStopped) {
      throw new Error(`Cannot start ${command}: the process group is stopped.`);
    }
    const outputMode = isOutputShown ? 'inherit' : 'pipe';
    const child = spawn(command, args, {
      cwd: ROOT_DIRECTORY,
      env: {...process.env, ...env},
      stdio: ['ignore', outputMode, outputMode],
      detached: true,
    });
    children.push(child);
    const output = {stdout: '', stderr: ''};
    for (const streamName of Object.keys(output)) {
      child[streamName]?.on('data', chunk => {
        output[streamName] = (output[streamName] + chunk).slice(-OUTPUT_TAIL_LENGTH);
      });
    }
    return {exit: once(child, 'close').then(([exitCode]) => ({exitCode, ...output}))};
  }

  /** Runs a command to its end and returns its standard output. Throws if it fails. */
  async function runCommand(commandLine, options) {
    const {exitCode, stdout, stderr} = await startCommand(commandLine, options).exit;
    if (exitCode !== 0) {
      throw new SetupError(stderr.trim() || `\`${commandLine.join(' ')}\` failed.`);
    }
    return stdout.trim();
  }

  async function stopAll() {
    isStopped = true;
    await Promise.all(listRunningChildren().map(stopChild));
  }

  return {startCommand, runCommand, stopAll};
}
