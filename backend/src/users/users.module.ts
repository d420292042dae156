import { Module } from '@nestjs/common';
import { MikroOrmModule } from '@mikro-orm/nestjs';
import { PasswordCheck } from './password-check';
import { UserEntity } from './user.entity';
import { UsersRepository } from './users.repository';
import { UsersService } from './users.service';
import { WebsiteUsersController } from './website-users.controller';

@Module({
  imports: [MikroOrmModule.forFeature([UserEntity])],
  controllers: [WebsiteUsersController],
  providers: [UsersRepository, UsersService, PasswordCheck],
  exports: [PasswordCheck, UsersService],
})
export class UsersModule {}
