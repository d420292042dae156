import { Entity, PrimaryKey, Property } from '@mikro-orm/core';
import { IdArrayType } from '../database/array-types';

/** An edit that was applied, kept so that a repeat gets the same answer. */
@Entity({ tableName: 'plan_edits' })
export class PlanEditEntity {
  @PrimaryKey({ type: 'text' }) eventId!: string;
  @PrimaryKey({ type: 'text' }) id!: string;
  /** The spots where it overwrote a change that its author had not seen. */
  @Property({ type: IdArrayType }) conflicts!: string[];
}
