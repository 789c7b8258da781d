const { transformSync } = require('esbuild');

/** A Jest transformer that only converts an ES module to CommonJS, much faster than Babel does. */
module.exports = {
  process: (source) => transformSync(source, { format: 'cjs', banner: "'use strict';" }),
};
