import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { AccessGuard } from './access.guard';
import { LinkSigner } from './link-signer';
import { MembershipRepository } from './membership.repository';
import { RequestBudget } from './request-budget';

@Module({
  providers: [
    LinkSigner,
    MembershipRepository,
    RequestBudget,
    { provide: APP_GUARD, useClass: AccessGuard },
  ],
  exports: [LinkSigner],
})
export class AccessModule {}
