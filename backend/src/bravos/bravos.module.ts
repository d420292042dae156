import { Module } from '@nestjs/common';
import { BravoIntakeService } from './bravo-intake.service';
import { BravosController } from './bravos.controller';

@Module({
  controllers: [BravosController],
  providers: [BravoIntakeService],
  exports: [BravoIntakeService],
})
export class BravosModule {}
