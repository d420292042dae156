import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { log, logFailure } from '../common/log';
import { BACKEND_DIR, WEB_BUILD_DIR } from '../paths';
import { type Server, startServer } from '../server';
import { DEFAULT_PORT, secretPath, WEBSITE_KEY_FILE } from '../settings/places';
import { Settings } from '../settings/settings';

function directions({ app, port, isNew }: Server): string {
  const { WEBSITE_KEY, DATA_DIR } = app.get(Settings);
  const address = `http://localhost:${port}`;
  const inCheckout = existsSync(join(BACKEND_DIR, 'src'));
  const portSetting =
    port === DEFAULT_PORT ? '' : `EXPO_PUBLIC_API_PORT=${port} `;
  const lines = [
    '\nEvent Photo Sales is running.',
    existsSync(WEB_BUILD_DIR) && `  In a browser   ${address}`,
    inCheckout &&
      `  On a phone     run \`${portSetting}npm run phone\` and scan its code, on the same Wi-Fi`,
    `  API reference  ${address}/api`,
    `  Data           in ${resolve(DATA_DIR)}${isNew ? ' (a new installation)' : ''}`,
    !WEBSITE_KEY &&
      `  Website key    in ${secretPath(DATA_DIR, WEBSITE_KEY_FILE)}`,
  ];
  return `${lines.filter(Boolean).join('\n')}\n`;
}

export async function serve(): Promise<void> {
  const server = await startServer(process.env);
  let stopping: Promise<void> | undefined;
  const stop = async () => {
    log.info('Stopping');
    await server.close().catch((error) => {
      logFailure('Could not stop cleanly', error);
      process.exitCode = 1;
    });
    process.exit();
  };
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => void (stopping ??= stop()));
  log.info({ port: server.port }, 'Ready');
  // Standard output holds the JSON log alone.
  console.error(directions(server));
  process.send?.({ port: server.port });
}
