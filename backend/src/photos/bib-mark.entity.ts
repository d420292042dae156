import {
  BigIntType,
  Entity,
  type Opt,
  PrimaryKey,
  Property,
} from '@mikro-orm/core';

/** A `likely` read is believed only on a start list, and a `doubtful` one never. */
export type ReadVerdict = 'sure' | 'likely' | 'doubtful';

export type BibMark = Omit<BibMarkEntity, 'seq'>;

/** What one source says of one bib on a photo. Its later word replaces its earlier one. */
@Entity({ tableName: 'bib_marks' })
export class BibMarkEntity {
  @PrimaryKey({ type: 'text' }) photoId!: string;
  @PrimaryKey({ type: 'integer' }) bib!: number;
  /** `inherited`: from release 0.1.0, which did not tell the reader's bibs from the website's. */
  @PrimaryKey({ type: 'text' }) source!:
    'reader' | 'website' | 'hand' | 'inherited';
  @Property({ type: 'text' }) verdict!: 'present' | 'absent' | ReadVerdict;
  @Property({ type: 'float', nullable: true }) confidence?: number;
  /** The order in which marks came. */
  @Property({ type: new BigIntType('number'), generated: 'identity' })
  seq!: Opt<number>;
}
