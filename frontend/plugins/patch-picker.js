// On iOS, expo-image-picker fails a whole pick at the first photo that iCloud cannot give.
// This has it answer that photo with a name and no address, and go on. `pod install` runs it.
const { readFileSync, renameSync, writeFileSync } = require('node:fs');

const STOCK =
  'let rawData = try await itemProvider.loadImageDataRepresentation()';
const PATCHED = `guard let rawData = try? await itemProvider.loadImageDataRepresentation() else {
      return AssetInfo(uri: "", width: 0, height: 0, fileName: itemProvider.suggestedName)
    }`;

const path = process.argv[2];
const source = readFileSync(path, 'utf8');
if (!source.includes(PATCHED)) {
  if (!source.includes(STOCK))
    throw new Error(`${path} has changed: update plugins/patch-picker.js`);
  // Not in place, since the file may be a link into a package cache.
  writeFileSync(`${path}.new`, source.replace(STOCK, PATCHED));
  renameSync(`${path}.new`, path);
}
