// Jest cannot `require` a package that ships only ES modules. Node can, so this asks it to.
const { createRequire } = process.getBuiltinModule('node:module');

module.exports = createRequire(__filename)('@exodus/bytes/encoding-lite.js');
