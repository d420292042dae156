const { withPodfile } = require('expo/config-plugins');
const { join, relative } = require('node:path');

const HANDLER = join(
  require.resolve('expo-image-picker/package.json'),
  '../ios/MediaHandler.swift',
);

module.exports = (config) =>
  withPodfile(config, (mod) => {
    const [script, handler] = [require.resolve('./patch-picker'), HANDLER].map(
      (path) => relative(mod.modRequest.platformProjectRoot, path),
    );
    const line = `system('node', '${script}', '${handler}', chdir: __dir__, exception: true)`;
    if (!mod.modResults.contents.includes(line))
      mod.modResults.contents += `\n${line}\n`;
    return mod;
  });
