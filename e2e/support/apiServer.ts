import {type ChildProcess, spawn} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createInterface} from 'node:readline';
import type {Readable} from 'node:stream';
import {setTimeout as sleep} from 'node:timers/promises';

import getPort from 'get-port';

import {ROOT_DIRECTORY} from './paths';

const HOST = '127.0.0.1';
const HEALTH_POLL_INTERVAL_MS = 100;
export const STARTUP_TIMEOUT_MS = 90_000;

/** Returns the address of a uniquely named database on the PostgreSQL server of DATABASE_URL. */
function generateDatabaseUrl() {
  const url = new URL(process.env.DATABASE_URL || 'postgresql://localhost:5432');
  url.pathname = `/yamaa_e2e_${randomBytes(8).toString('hex')}`;
  return url.href;
}

/** Prints the lines of `log` that are not at the INFO level. */
function forwardErrorLog(log: Readable) {
  createInterface(log).on('line', line => {
    if (!line.startsWith('INFO:')) {
      console.error(`[server] ${line}`);
    }
  });
}

function isRunning(serverProcess: ChildProcess) {
  return serverProcess.exitCode === null && serverProcess.signalCode === null;
}

function isHealthy(apiUrl: string) {
  return fetch(`${apiUrl}/health`).then(
    response => response.ok,
    () => false,
  );
}

async function waitUntilHealthy(serverProcess: ChildProcess, apiUrl: string) {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isHealthy(apiUrl))) {
    if (!isRunning(serverProcess)) {
      throw new Error(`The API server exited during start-up with code ${serverProcess.exitCode}.`);
    }
    if (Date.now() > deadline) {
      throw new Error(`GET ${apiUrl}/health did not succeed within ${STARTUP_TIMEOUT_MS} ms.`);
    }
    await sleep(HEALTH_POLL_INTERVAL_MS);
  }
}

/** Runs `callback` against a development server with its own port, database and media directory. */
export async function runWithApiServer(callback: (apiUrl: string) => Promise<void>) {
  const port = await getPort({host: HOST});
  const apiUrl = `http://${HOST}:${port}`;
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'yamaa-media-'));
  const serverProcess = spawn('poetry', ['run', 'python', '-m', 'dev', '--temporary-database'], {
    cwd: path.join(ROOT_DIRECTORY, 'server'),
    env: {
      ...process.env,
      DATABASE_URL: generateDatabaseUrl(),
      HOST,
      MEDIA_DIRECTORY: mediaDirectory,
      PORT: String(port),
    },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  forwardErrorLog(serverProcess.stderr);

  try {
    await once(serverProcess, 'spawn');
    await waitUntilHealthy(serverProcess, apiUrl);
    await callback(apiUrl);
  } finally {
    if (isRunning(serverProcess)) {
      // On SIGTERM the server drops its temporary database.
      serverProcess.kill('SIGTERM');
      await once(serverProcess, 'exit');
    }
    await rm(mediaDirectory, {force: true, recursive: true});
  }
}
