import type { Locale } from '@event-photo-sales/contract';
import { Entity, type Opt, PrimaryKey, Property } from '@mikro-orm/core';

export interface Person {
  email?: string;
  locale?: Locale;
}

/** One bib of a start list. */
@Entity({ tableName: 'runners' })
export class RunnerEntity {
  @PrimaryKey({ type: 'text' }) eventId!: string;
  @PrimaryKey({ type: 'integer' }) bib!: number;
  /** Everyone who runs under it: a relay has several. */
  @Property({ type: 'json', default: '[{}]' }) people!: Opt<Person[]>;
}
