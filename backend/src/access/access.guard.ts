import { type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { AuthGuard } from '@nestjs/passport';
import { createHash, timingSafeEqual } from 'node:crypto';
import { ApiError, notFound } from '../common/api-error';
import { Secrets } from '../settings/secrets';
import {
  type GuardedRequest,
  ROUTE_ACCESS,
  type RouteAccess,
} from './access.decorator';
import { MembershipRepository } from './membership.repository';
import { RequestBudget } from './request-budget';

const digest = (text: string) => createHash('sha256').update(text).digest();

/** The one access check. It runs before any body is read or validated. */
@Injectable()
export class AccessGuard extends AuthGuard('jwt') {
  private readonly websiteKey: Buffer;

  constructor(
    private readonly reflector: Reflector,
    private readonly memberships: MembershipRepository,
    private readonly budget: RequestBudget,
    secrets: Secrets,
  ) {
    super();
    this.websiteKey = digest(secrets.websiteKey());
  }

  override async canActivate(context: ExecutionContext): Promise<boolean> {
    const access = this.reflector.get<RouteAccess | undefined>(
      ROUTE_ACCESS,
      context.getHandler(),
    );
    const request = context.switchToHttp().getRequest<GuardedRequest>();
    if (!access)
      throw new ApiError('forbidden', 'This route is open to nobody');
    if (access.rule === 'public') return true;
    if (access.rule === 'website') return this.requireWebsiteKey(request);

    await super.canActivate(context);
    const viewer = request.user!;
    this.budget.spend(viewer.sessionId);
    if (
      viewer.isDemo &&
      !['GET', 'HEAD'].includes(request.method) &&
      !access.openToDemo
    ) {
      throw new ApiError('demo_read_only', 'Not available in demo');
    }
    if (access.rule === 'account') return true;
    request.membership = await this.memberships.find(
      access.rule,
      request.params.id!,
      viewer.id,
    );
    if (!request.membership) throw notFound(access.rule);
    return true;
  }

  override handleRequest<Viewer>(
    error: Error | null,
    viewer: Viewer | false,
  ): Viewer {
    // A database fault must not look like a 401, which ends the app's session.
    if (error) throw error;
    if (!viewer) throw new ApiError('unauthorized', 'Sign in again');
    return viewer;
  }

  private requireWebsiteKey({ headers }: GuardedRequest): true {
    const key = /^Bearer (.+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';
    if (timingSafeEqual(digest(key), this.websiteKey)) return true;
    throw new ApiError(
      'unauthorized',
      'Send the WEBSITE_KEY as a bearer token',
    );
  }
}
