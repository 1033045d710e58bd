import { once } from 'node:events';
import { createServer } from 'node:net';

import which from 'which';

import { DEV_PORTS } from '../../dev/addresses';

const INSTALL_HINTS = {
  java: 'Install Java 17 or later; the Firestore emulator runs on it.',
  firebase: 'Install the Firebase CLI: npm install --global firebase-tools@14',
};

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export async function checkPrerequisites(host: string): Promise<void> {
  for (const [command, installHint] of Object.entries(INSTALL_HINTS)) {
    if (!which.sync(command, { nothrow: true })) {
      throw new Error(`"${command}" is not on PATH. ${installHint}`);
    }
  }
  for (const [serviceName, port] of Object.entries(DEV_PORTS)) {
    await checkPort(serviceName, host, port);
  }
}

async function checkPort(serviceName: string, host: string, port: number): Promise<void> {
  const server = createServer().listen(port, host);
  await once(server, 'listening').catch((error: Error) => {
    throw new Error(`Port ${port} (${serviceName}) is not available: ${error.message}`);
  });
  await once(server.close(), 'close');
}

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}
