import { Entity, PrimaryKey, Property } from '@mikro-orm/core';

@Entity({ tableName: 'runner_positions' })
export class RunnerPositionEntity {
  @PrimaryKey({ type: 'text' }) eventId!: string;
  @PrimaryKey({ type: 'integer' }) bib!: number;
  @PrimaryKey({ type: 'datetime' }) at!: Date;
  @Property({ type: 'double' }) lat!: number;
  @Property({ type: 'double' }) lng!: number;
}
