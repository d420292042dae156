import { existsSync } from 'node:fs';
import sql from 'sql-template-tag';
import { log } from '../common/log';
import type { Database } from '../database/database';
import { secretPath } from '../settings/places';
import type { Environment } from '../settings/read-settings';
import { SECRET_KINDS, type SecretName } from '../settings/secret-kinds';

/** The database keeps the names alone, which tell a lost secret from one that was never made. */
export async function noteSecrets(
  db: Database,
  dataDir: string,
): Promise<void> {
  const names = Object.keys(SECRET_KINDS).filter((name) =>
    existsSync(secretPath(dataDir, name)),
  );
  await db.run(sql`
    update pairing set secrets = array(select distinct unnest(secrets || ${names}::text[]))
    where not secrets @> ${names}::text[]`);
}

/** To be called before new ones are made in their place. */
export async function reportLostSecrets(
  db: Database,
  dataDir: string,
  environment: Environment,
): Promise<void> {
  const made = await db.rows<{ name: SecretName }>(
    sql`select unnest(secrets) as name from pairing order by 1`,
  );
  for (const { name } of made) {
    const { loss, isUsed = () => true } = SECRET_KINDS[name];
    const path = secretPath(dataDir, name);
    if (isUsed(environment) && !existsSync(path))
      log.error(
        { lostSecret: name },
        `${path} is lost, and a new one takes its place: ${loss}. To undo this, copy secrets/${name} from a backup over it, and restart.`,
      );
  }
}
