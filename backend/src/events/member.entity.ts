import type { Role } from '@event-photo-sales/contract';
import { Entity, PrimaryKey, Property } from '@mikro-orm/core';

@Entity({ tableName: 'members' })
export class MemberEntity {
  @PrimaryKey({ type: 'text' }) eventId!: string;
  @PrimaryKey({ type: 'text' }) userId!: string;
  @Property({ type: 'text' }) role!: Role;
}
