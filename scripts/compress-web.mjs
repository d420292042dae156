// Compresses the browser build once, so that the API does not do it for each visitor.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const folder = 'frontend/dist';
const names = (await readdir(folder, { recursive: true })).filter((name) =>
  /\.(m?js|css|ttf)$/.test(name),
);

await Promise.all(
  names.map(async (name) => {
    const path = join(folder, name);
    const data = await readFile(path);
    await writeFile(`${path}.gz`, await promisify(gzip)(data));
    await writeFile(
      `${path}.br`,
      await promisify(brotliCompress)(data, {
        params: { [constants.BROTLI_PARAM_QUALITY]: 9 },
      }),
    );
  }),
);
