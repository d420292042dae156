import { log } from './common/log';
import { StartupError } from './common/startup-error';
import { startServer } from './server';

async function serve(): Promise<void> {
  const server = await startServer(process.env);
  log.info({ port: server.port }, 'Ready');
  process.send?.({ port: server.port });
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.once(signal, () => server.close().then(() => process.exit(0)));
}

serve().catch((error) => {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
});
