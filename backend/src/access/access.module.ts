import { Global, Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { AccessGuard } from './access.guard';
import { LinkSigner } from './link-signer';
import { RequestBudget } from './request-budget';

@Global()
@Module({
  providers: [
    LinkSigner,
    RequestBudget,
    { provide: APP_GUARD, useClass: AccessGuard },
  ],
  exports: [LinkSigner],
})
export class AccessModule {}
