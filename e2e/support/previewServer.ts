import {execSync} from 'node:child_process';
import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import path from 'node:path';

import sirv from 'sirv';

import {ROOT_DIRECTORY} from './paths';

/**
 * Builds the preview and serves it on a free port. Workers read the address from PREVIEW_URL.
 * Returns the teardown function that Playwright calls after the run.
 */
export default async function startPreviewServer() {
  execSync('npm run --silent build:preview', {cwd: ROOT_DIRECTORY, stdio: 'inherit'});

  const server = createServer(
    sirv(path.join(ROOT_DIRECTORY, 'build/preview'), {dev: true, etag: true, single: true}),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return () => {
    server.close();
  };
}
