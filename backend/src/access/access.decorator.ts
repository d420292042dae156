import type { Role, User } from '@event-photo-sales/contract';
import {
  applyDecorators,
  createParamDecorator,
  SetMetadata,
} from '@nestjs/common';
import { ApiBearerAuth, ApiExtension } from '@nestjs/swagger';
import type { FastifyRequest } from 'fastify';

/** The caller must be a member of the event that the route's `:id` belongs to. */
export type MemberScope = 'event' | 'photo' | 'request';

/** `account` is any signed-in user: the route itself keeps to what is theirs. */
export type AccessRule = 'public' | 'website' | 'account' | MemberScope;

export interface RouteAccess {
  rule: AccessRule;
  /** The route changes nothing of the account's, whatever its method. */
  openToDemo?: boolean;
}

export const ROUTE_ACCESS = Symbol('route access');

/** A route without this is refused to everyone. */
export const Access = (
  rule: AccessRule,
  options: Omit<RouteAccess, 'rule'> = {},
) =>
  applyDecorators(
    SetMetadata(ROUTE_ACCESS, { rule, ...options }),
    ApiExtension('x-access', rule),
    ...(rule === 'public'
      ? []
      : [ApiBearerAuth(rule === 'website' ? 'website' : 'app')]),
  );

export interface Viewer extends User {
  sessionId: string;
  tokenEpoch: number;
  tokenExpiresAt: number;
}

export interface Membership {
  userId: string;
  eventId: string;
  role: Role;
}

export interface GuardedRequest extends FastifyRequest<{
  Params: { id?: string };
}> {
  user?: Viewer;
  membership?: Membership;
}

export const CurrentViewer = createParamDecorator(
  (_, context) => context.switchToHttp().getRequest<GuardedRequest>().user,
);

export const CurrentMembership = createParamDecorator(
  (_, context) =>
    context.switchToHttp().getRequest<GuardedRequest>().membership,
);
