import { buildProductionFunctions } from './stack/functionsBundle';
import { runScript } from './stack/processes';

runScript(async () => {
  const sourcePaths = await buildProductionFunctions();
  console.log(`Bundled ${sourcePaths.length} source files.`);
});
