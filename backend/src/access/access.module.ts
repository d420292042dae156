import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { AccessGuard } from './access.guard';
import { RequestBudget } from './request-budget';

@Module({
  providers: [RequestBudget, { provide: APP_GUARD, useClass: AccessGuard }],
})
export class AccessModule {}
