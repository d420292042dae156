import { Entity, PrimaryKey, Property } from '@mikro-orm/core';

/** An edit that was applied, kept so that a repeat gets the same answer. */
@Entity({ tableName: 'plan_edits' })
export class PlanEditEntity {
  @PrimaryKey({ type: 'text' }) eventId!: string;
  @PrimaryKey({ type: 'text' }) id!: string;
  /** The spots where it overwrote a change that its author had not seen. */
  @Property({ type: 'string[]' }) conflicts!: string[];
}
