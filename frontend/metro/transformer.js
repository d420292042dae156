const expo = require('@expo/metro-config/babel-transformer');

// MapLibre's worker is bundled as text: a phone's web view has no address to load it from.
module.exports = {
  ...expo,
  transform: (file) =>
    expo.transform(
      file.filename.endsWith('maplibre-gl-worker.mjs')
        ? { ...file, src: `export default ${JSON.stringify(file.src)};` }
        : file,
    ),
};
