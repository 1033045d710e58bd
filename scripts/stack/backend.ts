import { mkdir, writeFile } from 'node:fs/promises';

import waitOn from 'wait-on';

import { DEV_PORTS, DEV_PROJECT_ID, LOOPBACK_HOST } from '../../dev/addresses';
import firebaseConfig from '../../firebase.json';
import { EMULATOR_BUNDLE_DIRECTORY, watchEmulatorFunctions } from './functionsBundle';
import { startServer } from './processes';

const EMULATOR_LOG_PATH = 'emulators.log';
const EMULATOR_CONFIG_PATH = 'firebase.emulators.json';
/** The first run downloads the Firestore emulator. */
const START_TIMEOUT_MS = 300_000;

interface BackendOptions {
  functionsEntryPath: string;
  host?: string;
  /** Where accounts and credits are kept between runs. Without it, each run starts empty. */
  dataDirectory?: string;
}

/** Starts the mail inbox and the Firebase emulators, and resolves when a callable answers. */
export async function startBackend({
  functionsEntryPath,
  host = LOOPBACK_HOST,
  dataDirectory,
}: BackendOptions): Promise<void> {
  console.log(`Starting the Firebase emulators. Their output goes to ${EMULATOR_LOG_PATH}.`);
  await watchEmulatorFunctions(functionsEntryPath);
  await writeEmulatorConfig(host);
  startMailInbox();
  await startEmulators(dataDirectory);
  await waitForCallables(host);
}

async function writeEmulatorConfig(host: string): Promise<void> {
  const config = {
    firestore: firebaseConfig.firestore,
    functions: { source: EMULATOR_BUNDLE_DIRECTORY },
    emulators: {
      auth: { host, port: DEV_PORTS.auth },
      firestore: { host, port: DEV_PORTS.firestore },
      functions: { host, port: DEV_PORTS.functions },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  await writeFile(EMULATOR_CONFIG_PATH, JSON.stringify(config));
}

function startMailInbox(): void {
  startServer('maildev', [
    `--ip=${LOOPBACK_HOST}`,
    `--smtp=${DEV_PORTS.smtp}`,
    `--web-ip=${LOOPBACK_HOST}`,
    `--web=${DEV_PORTS.inbox}`,
    '--hide-extensions=STARTTLS',
    '--silent',
  ]);
}

async function startEmulators(dataDirectory?: string): Promise<void> {
  const args = [
    'emulators:start',
    '--only=auth,firestore,functions',
    `--project=${DEV_PROJECT_ID}`,
    `--config=${EMULATOR_CONFIG_PATH}`,
    '--log-verbosity=QUIET',
  ];
  if (dataDirectory) {
    await mkdir(dataDirectory, { recursive: true });
    args.push(`--import=${dataDirectory}`, '--export-on-exit');
  }
  startServer('firebase', args, {
    environment: { FUNCTIONS_DISCOVERY_TIMEOUT: '90' },
    logPath: EMULATOR_LOG_PATH,
  });
}

async function waitForCallables(host: string): Promise<void> {
  await waitOn({
    resources: [
      `http-get://${host}:${DEV_PORTS.functions}/${DEV_PROJECT_ID}/us-central1/ensureProfile`,
    ],
    // A loaded callable rejects GET with 400. Until it is loaded, the emulator answers 404.
    validateStatus: (status) => status === 400,
    simultaneous: 1,
    window: 0,
    timeout: START_TIMEOUT_MS,
  });
}
