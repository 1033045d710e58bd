import { exportPhoneBundles } from './bundles/exportPhoneBundles';
import { buildProductionFunctions } from './stack/functionsBundle';
import { runScript } from './stack/processes';

const MAX_BYTECODE_BYTES = 12_000_000;

function checkSourcePaths(bundleName: string, sourcePaths: string[]): void {
  if (!sourcePaths.some((path) => path.startsWith('src/domain/'))) {
    throw new Error(
      `source paths of the ${bundleName} bundle must be relative to the repository root, got ${sourcePaths.at(-1)}`,
    );
  }
  const forbiddenPaths = sourcePaths.filter((path) => /^(dev|test)\//.test(path));
  if (forbiddenPaths.length > 0) {
    throw new Error(`the ${bundleName} bundle contains ${forbiddenPaths.join(', ')}`);
  }
  console.log(`${bundleName}: ${sourcePaths.length} source files, none from dev/ or test/`);
}

runScript(async () => {
  checkSourcePaths('functions', await buildProductionFunctions());
  for (const { platform, bytecodeBytes, sourcePaths } of await exportPhoneBundles()) {
    checkSourcePaths(platform, sourcePaths);
    console.log(`${platform}: ${(bytecodeBytes / 1e6).toFixed(1)} MB of Hermes bytecode`);
    if (bytecodeBytes > MAX_BYTECODE_BYTES) {
      throw new Error(
        `${platform} bytecode must be at most ${MAX_BYTECODE_BYTES} bytes, got ${bytecodeBytes}`,
      );
    }
  }
});
