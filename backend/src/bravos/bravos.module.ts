import { MikroOrmModule } from '@mikro-orm/nestjs';
import { Module } from '@nestjs/common';
import { LedgerModule } from '../ledger/ledger.module';
import { LiveModule } from '../live/live.module';
import { PhotosModule } from '../photos/photos.module';
import { BravoIntakeService } from './bravo-intake.service';
import { BravoEntity } from './bravo.entity';
import { BravoRepository } from './bravo.repository';
import { BravosController } from './bravos.controller';

@Module({
  imports: [
    MikroOrmModule.forFeature([BravoEntity]),
    LedgerModule,
    LiveModule,
    PhotosModule,
  ],
  controllers: [BravosController],
  providers: [BravoIntakeService, BravoRepository],
  exports: [BravoIntakeService],
})
export class BravosModule {}
