const { expo } = require('../app.json');

// Icons and native plugins are left out: their paths are relative to the repository root.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: ['web'],
  web: { output: 'single' },
  experiments: { reactCompiler: expo.experiments.reactCompiler },
};
