import type { Health } from '@event-photo-sales/contract';
import { Controller, Get } from '@nestjs/common';
import { Access } from '../access/access.decorator';
import { Database } from '../database/database';

@Controller('health')
export class HealthController {
  constructor(private readonly db: Database) {}

  @Get()
  @Access('public')
  async check(): Promise<Health> {
    await this.db.execute('select 1');
    return { status: 'ok' };
  }
}
