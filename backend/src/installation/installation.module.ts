import { MikroOrmModule } from '@mikro-orm/nestjs';
import { Module } from '@nestjs/common';
import { InstallationEntity } from './installation.entity';
import { PairingEntity } from './pairing.entity';

/** The rest of this folder runs before modules and entities are loaded, and so uses SQL. */
@Module({
  imports: [MikroOrmModule.forFeature([InstallationEntity, PairingEntity])],
})
export class InstallationModule {}
