import { once } from 'node:events';
import { createServer } from 'node:http';

import sirv from 'sirv';
import waitOn from 'wait-on';

import { DEV_PORTS, LOOPBACK_HOST } from '../../dev/addresses';
import { copyOcrAssets } from './ocrAssets';
import { runCommand, startServer } from './processes';

const START_TIMEOUT_MS = 120_000;

interface MetroOptions {
  host: string;
  isModelStandIn: boolean;
}

/** Serves the dev entry to phones and to the browser, reloading on each edit. */
export async function startMetro({ host, isModelStandIn }: MetroOptions): Promise<void> {
  await copyOcrAssets();
  const hostFlag = host === LOOPBACK_HOST ? '--localhost' : '--lan';
  startServer('expo', ['start', 'dev', '--dev-client', hostFlag, `--port=${DEV_PORTS.preview}`], {
    environment: {
      EXPO_PUBLIC_DEV_HOST: host,
      EXPO_PUBLIC_IS_MODEL_STAND_IN: String(isModelStandIn),
      EXPO_UNSTABLE_HEADLESS: '1',
      NODE_OPTIONS: '--dns-result-order=ipv4first',
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
  });
  await waitOn({ resources: [`tcp:${host}:${DEV_PORTS.preview}`], timeout: START_TIMEOUT_MS });
}

/** Serves an optimised build of the dev entry, for tests, screenshots and benchmarks. */
export async function serveBuiltPreview(): Promise<void> {
  await copyOcrAssets();
  await runCommand('expo', ['export', '--platform=web', '--output-dir=build', 'dev']);
  await once(createServer(sirv('dev/build')).listen(DEV_PORTS.preview, LOOPBACK_HOST), 'listening');
}
