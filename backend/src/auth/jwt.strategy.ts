import { Injectable } from '@nestjs/common';
import { PassportStrategy } from '@nestjs/passport';
import { ExtractJwt, Strategy } from 'passport-jwt';
import type { Viewer } from '../access/access.decorator';
import { Secrets } from '../settings/secrets';
import { type Claims, TokensService } from './tokens.service';

export const TOKEN_SECRET = 'token-secret';

@Injectable()
export class JwtStrategy extends PassportStrategy(Strategy) {
  constructor(
    secrets: Secrets,
    private readonly tokens: TokensService,
  ) {
    super({
      jwtFromRequest: ExtractJwt.fromAuthHeaderAsBearerToken(),
      // A key object spares a parse on every request; the typings predate it.
      secretOrKey: secrets.key(TOKEN_SECRET) as unknown as Buffer,
      algorithms: ['HS256'],
      // `viewerOf` checks it against the API's own clock.
      ignoreExpiration: true,
    });
  }

  validate(claims: Claims): Promise<Viewer | undefined> {
    return this.tokens.viewerOf(claims);
  }
}
