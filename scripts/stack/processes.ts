import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { openSync } from 'node:fs';

const STOP_TIMEOUT_MS = 20_000;

/** Keeps the tools from sending telemetry, checking for updates or probing a metadata server. */
const TOOL_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  METADATA_SERVER_DETECTION: 'none',
  npm_config_offline: 'true',
};

interface CommandOptions {
  environment?: Record<string, string>;
  /** Receives the command's output in place of the terminal. */
  logPath?: string;
}

const runningProcesses = new Set<ChildProcess>();
let isExiting = false;

function spawnProcess(
  command: string,
  args: string[],
  { environment, logPath }: CommandOptions,
): ChildProcess {
  const output = logPath ? openSync(logPath, 'w') : 'inherit';
  // In its own process group, a child gets one SIGINT from exitScript and none from the terminal.
  // A second SIGINT would make the Firebase CLI exit without stopping its emulators.
  const child = spawn(command, args, {
    detached: true,
    stdio: ['ignore', output, output],
    env: { ...process.env, ...TOOL_ENVIRONMENT, ...environment },
  });
  runningProcesses.add(child);
  child.on('close', () => runningProcesses.delete(child));
  return child;
}

/** Runs a command to its end, and rejects unless it exits with code 0. */
export async function runCommand(
  command: string,
  args: string[],
  options: CommandOptions = {},
): Promise<void> {
  const [exitCode] = await once(spawnProcess(command, args, options), 'close');
  if (exitCode === 0) return;
  const logHint = options.logPath ? `; its output is in ${options.logPath}` : '';
  throw new Error(`"${command} ${args.join(' ')}" exited with code ${exitCode}${logHint}`);
}

/** Starts a server that runs until the script ends. If it exits earlier, the script fails. */
export function startServer(command: string, args: string[], options: CommandOptions = {}): void {
  runCommand(command, args, options).then(
    () => failScript(new Error(`"${command}" stopped unexpectedly`)),
    failScript,
  );
}

/** Runs a script's main function, and stops every child process however the script ends. */
export function runScript(main: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => void exitScript(130));
  }
  main().then(() => exitScript(0), failScript);
}

export function waitForInterrupt(): Promise<never> {
  return new Promise(() => undefined);
}

async function failScript(error: Error): Promise<void> {
  if (isExiting) return;
  console.error(`\n${error.message}`);
  await exitScript(1);
}

async function exitScript(exitCode: number): Promise<void> {
  if (isExiting) return;
  isExiting = true;
  await Promise.all([...runningProcesses].map(stopProcess));
  process.exit(exitCode);
}

async function stopProcess(child: ChildProcess): Promise<void> {
  const { pid } = child;
  if (pid === undefined) return;
  const killTimer = setTimeout(() => process.kill(-pid, 'SIGKILL'), STOP_TIMEOUT_MS);
  child.kill('SIGINT');
  await once(child, 'close');
  clearTimeout(killTimer);
}
