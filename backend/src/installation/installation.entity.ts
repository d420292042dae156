import { Entity, PrimaryKey } from '@mikro-orm/core';

/** It has one row. */
@Entity({ tableName: 'installation' })
export class InstallationEntity {
  /** Of every stored amount. Empty until an API has started. */
  @PrimaryKey({ type: 'text' }) currency!: string;
}
