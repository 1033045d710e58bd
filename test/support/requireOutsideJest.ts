/**
 * Loads a TypeScript module with Node's own loader. Jest's loader cannot run `import()` of an ES
 * module, so `jest.mock` uses this to supply the real module, not a fake.
 */
export function requireOutsideJest(pathFromRoot) {
  const nodeRequire = process.getBuiltinModule('node:module').createRequire(__filename);
  return nodeRequire('tsx/cjs/api').require(`../../${pathFromRoot}`, __filename);
}
