const {createTransformer} = require('babel-jest').default;

const babel = createTransformer({caller: {name: 'metro'}});

// Jest's configuration names the platform, which Babel is not told. Leaving it
// out of the key lets the run as iOS use what the run as Android compiled.
module.exports = {
  ...babel,
  getCacheKey: (source, file, options) =>
    babel.getCacheKey(source, file, {...options, configString: ''}),
};
