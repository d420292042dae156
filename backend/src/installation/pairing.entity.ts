import { Entity, type Opt, PrimaryKey, Property } from '@mikro-orm/core';
import type { SecretName } from '../settings/secret-kinds';

/** Its one row ties the database to its DATA_DIR, whose mark holds the same id. */
@Entity({ tableName: 'pairing' })
export class PairingEntity {
  @PrimaryKey({ type: 'uuid', defaultRaw: 'gen_random_uuid()' })
  id!: Opt<string>;
  @Property({ type: 'boolean', default: false }) hasFolder!: Opt<boolean>;
  /** The names of the secrets that have been made. */
  @Property({ type: 'array' }) secrets!: SecretName[];
}
