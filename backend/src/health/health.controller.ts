import { Controller, Get } from '@nestjs/common';
import { Access } from '../access/access.decorator';
import { Database } from '../database/database';

@Controller('health')
export class HealthController {
  constructor(private readonly db: Database) {}

  @Get()
  @Access('public')
  async check(): Promise<{ status: 'ok' }> {
    await this.db.execute('select 1');
    return { status: 'ok' };
  }
}
