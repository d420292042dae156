import { Entity, PrimaryKey, Property } from '@mikro-orm/core';
import { IntegerArrayType } from '../database/array-types';

/** The start list under which release 0.1.0 read an event's photos. */
@Entity({ tableName: 'inherited_start_lists' })
export class InheritedStartListEntity {
  @PrimaryKey({ type: 'text' }) eventId!: string;
  @Property({ type: IntegerArrayType }) bibs!: number[];
}
