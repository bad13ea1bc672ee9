const { name, slug, version, scheme, experiments } = require('../app.json').expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single', favicon: '../assets/icons/ios-light.png' },
  experiments: { reactCompiler: experiments.reactCompiler },
};
