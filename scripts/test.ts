import { LOOPBACK_HOST } from '../dev/addresses';
import { startBackend } from './stack/backend';
import { checkPrerequisites, findChromium } from './stack/prerequisites';
import { serveBuiltPreview } from './stack/preview';
import { runCommand, runScript } from './stack/processes';

const DEFAULT_SUITES = ['unit', 'server', 'e2e'];
const BROWSER_SUITES = ['e2e', 'screenshots', 'bench'];
const JEST_PROJECTS = new Map([
  ['unit', ['node', 'ios', 'android']],
  ['server', ['server']],
]);

async function runSuite(suite: string, runnerArgs: string[]): Promise<void> {
  const jestProjects = JEST_PROJECTS.get(suite);
  if (jestProjects) {
    await runCommand('jest', [...runnerArgs, '--selectProjects', ...jestProjects]);
    return;
  }
  await serveBuiltPreview();
  await runCommand('playwright', ['test', ...runnerArgs, `--project=${suite}`]);
}

/** Usage: npm test [-- SUITE [RUNNER_ARGUMENT...]] */
runScript(async () => {
  const [selectedSuite, ...runnerArgs] = process.argv.slice(2);
  const knownSuites = [...JEST_PROJECTS.keys(), ...BROWSER_SUITES];
  if (selectedSuite && !knownSuites.includes(selectedSuite)) {
    throw new Error(`SUITE must be one of ${knownSuites.join(', ')}, got "${selectedSuite}"`);
  }
  const suites = selectedSuite ? [selectedSuite] : DEFAULT_SUITES;
  if (suites.some((suite) => BROWSER_SUITES.includes(suite))) findChromium();
  if (selectedSuite !== 'unit') {
    await checkPrerequisites(LOOPBACK_HOST);
    await startBackend({ functionsEntryPath: 'test/functionsEntry.ts' });
  }
  for (const suite of suites) await runSuite(suite, runnerArgs);
});
