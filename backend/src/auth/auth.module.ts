import { MikroOrmModule } from '@mikro-orm/nestjs';
import { Module } from '@nestjs/common';
import { JwtModule } from '@nestjs/jwt';
import { Secrets } from '../settings/secrets';
import { UsersModule } from '../users/users.module';
import { AuthPurgeService } from './auth-purge.service';
import { AuthController } from './auth.controller';
import { AuthService } from './auth.service';
import { DeviceKeys } from './device-keys';
import { JwtStrategy, TOKEN_SECRET } from './jwt.strategy';
import { RevokedSessionEntity } from './revoked-session.entity';
import { SessionsRepository } from './sessions.repository';
import { SignInFailureEntity } from './sign-in-failure.entity';
import { SignInFailuresRepository } from './sign-in-failures.repository';
import { SignInThrottle } from './sign-in-throttle';
import { TokensService } from './tokens.service';

@Module({
  imports: [
    MikroOrmModule.forFeature([RevokedSessionEntity, SignInFailureEntity]),
    UsersModule,
    JwtModule.registerAsync({
      inject: [Secrets],
      useFactory: (secrets: Secrets) => ({ secret: secrets.key(TOKEN_SECRET) }),
    }),
  ],
  controllers: [AuthController],
  providers: [
    AuthService,
    TokensService,
    JwtStrategy,
    DeviceKeys,
    SessionsRepository,
    SignInFailuresRepository,
    SignInThrottle,
    AuthPurgeService,
  ],
  exports: [TokensService],
})
export class AuthModule {}
