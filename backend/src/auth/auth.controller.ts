import type { LoginReply, Session } from '@event-photo-sales/contract';
import { Body, Controller, HttpCode, Ip, Post } from '@nestjs/common';
import { Access, CurrentViewer, type Viewer } from '../access/access.decorator';
import { AuthService } from './auth.service';
import { LoginDto } from './dto/login.dto';
import { TokensService } from './tokens.service';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly auth: AuthService,
    private readonly tokens: TokensService,
  ) {}

  @Post('login')
  @HttpCode(200)
  @Access('public')
  login(@Body() dto: LoginDto, @Ip() address: string): Promise<LoginReply> {
    return this.auth.signIn(dto, address);
  }

  @Post('refresh')
  @HttpCode(200)
  @Access('account', { openToDemo: true })
  refresh(@CurrentViewer() viewer: Viewer): Session {
    return this.tokens.issue(viewer, viewer.sessionId);
  }

  @Post('logout')
  @HttpCode(204)
  @Access('account', { openToDemo: true })
  logout(@CurrentViewer() viewer: Viewer): Promise<void> {
    return this.tokens.revoke(viewer);
  }
}
