import type {
  ApprovalOutcome,
  Locale,
  RequestKind,
  RequestNotice,
  RequestState,
} from '@event-photo-sales/contract';
import { Entity, type Opt, PrimaryKey, Property } from '@mikro-orm/core';

@Entity({ tableName: 'requests' })
export class RequestEntity {
  @PrimaryKey({ type: 'text' }) id!: string;
  @Property({ type: 'text' }) eventId!: string;
  @Property({ type: 'text' }) photoId!: string;
  @Property({ type: 'integer' }) bib!: number;
  @Property({ type: 'text' }) kind!: RequestKind;
  /** The runner's, which no reply shows. */
  @Property({ type: 'text' }) email!: string;
  @Property({ type: 'text', nullable: true }) locale!: Locale | null;
  @Property({ type: 'text' }) state!: RequestState;
  @Property({ type: 'datetime' }) createdAt!: Date;
  /** What its approval gave the runner. */
  @Property({ type: 'text', nullable: true }) outcome!: ApprovalOutcome | null;
  /** The pack that the photo was added to. */
  @Property({ type: 'text', nullable: true }) packOrderId!: string | null;
  @Property({ type: 'text', nullable: true }) decidedBy!: string | null;
  @Property({ type: 'text', nullable: true }) decidedInSession!: string | null;
  /** The ways in which its decision was sent. */
  @Property({ type: 'string[]', defaultRaw: "'{}'" }) notices!: Opt<
    RequestNotice[]
  >;
}

/** What a runner asks for, which never changes. */
export type Claim = Pick<
  RequestEntity,
  'id' | 'eventId' | 'photoId' | 'bib' | 'kind'
>;
