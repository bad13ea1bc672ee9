import { spawnSync } from 'node:child_process';
import { PassThrough } from 'node:stream';

import concurrently from 'concurrently';
import which from 'which';

const RUN_MODULE = 'poetry -C server run python -m';

/** Creates and migrates the dev database. Returns one line that names the fix if a prerequisite is missing. */
function prepareServer(): string | null {
  if (!which.sync('poetry', { nothrow: true })) {
    return 'Poetry is not installed: install it, then run poetry -C server install';
  }
  const { status, stderr } = spawnSync(`${RUN_MODULE} dev.prepare`, { shell: true, encoding: 'utf8' });
  if (status === 0) return null;
  if (stderr.includes('ModuleNotFoundError')) return "The server's packages are missing: run poetry -C server install";
  // dev.prepare ends with one line about PostgreSQL or Redis.
  return stderr.trim().split('\n').at(-1) ?? '';
}

function runRelayAndWorker(): void {
  const outputStream = new PassThrough();
  outputStream.pipe(process.stdout);
  // The terminal and each parent process all pass Ctrl-C on, and Python answers a repeated SIGINT with a traceback.
  process.once('SIGINT', () => outputStream.unpipe());
  const commands = ['relay', 'worker'].map((name) => `${RUN_MODULE} dev.${name}`);
  concurrently(commands, { outputStream, prefix: 'none', killOthersOn: ['success', 'failure'] }).result.catch(() => {
    process.exitCode = 1;
  });
}

const problem = prepareServer();
if (problem === null) runRelayAndWorker();
else console.log(`The app runs without sync. ${problem}`);
