import { existsSync } from 'node:fs';

import { DEV_PORTS, LOOPBACK_HOST } from '../dev/addresses';
import { createChatCompletionsModelClient } from '../functions/src/model/chatCompletionsModelClient';
import { startBackend } from './stack/backend';
import { checkPrerequisites } from './stack/prerequisites';
import { startMetro } from './stack/preview';
import { runScript, waitForInterrupt } from './stack/processes';

function printAddresses(host: string): void {
  console.log(`
Greenpen is running. Press Ctrl+C to stop.

  App preview   http://${host}:${DEV_PORTS.preview}
  Mail inbox    http://${LOOPBACK_HOST}:${DEV_PORTS.inbox}  (sign-in codes arrive here)
  Auth          http://${host}:${DEV_PORTS.auth}
  Functions     http://${host}:${DEV_PORTS.functions}
  Firestore     http://${host}:${DEV_PORTS.firestore}
  Model         ${process.env.MODEL_BASE_URL || 'rule-based stand-in (set MODEL_BASE_URL for a real one)'}
`);
}

runScript(async () => {
  if (existsSync('.env')) process.loadEnvFile('.env');
  const host = process.env.DEV_HOST || LOOPBACK_HOST;
  // Creating the client names a missing model setting now, not at the first analysis.
  if (process.env.MODEL_BASE_URL) createChatCompletionsModelClient(process.env);
  await checkPrerequisites(host);
  await startBackend({
    functionsEntryPath: 'dev/functions/index.ts',
    host,
    dataDirectory: '.emulator-data',
  });
  await startMetro({ host, isModelStandIn: !process.env.MODEL_BASE_URL });
  printAddresses(host);
  await waitForInterrupt();
});
