// Jest's loader cannot run `import()` of an ES module such as harper.js. Importing this file first
// supplies the real harperLinter module, not a fake, through Node's own loader.
jest.mock('../../dev/functions/model/corrections/harperLinter', () => {
  const nodeRequire = process.getBuiltinModule('node:module').createRequire(__filename);
  return nodeRequire('tsx/cjs/api').require(
    '../../dev/functions/model/corrections/harperLinter.ts',
    __filename,
  );
});
