import type { EventMap } from '@event-photo-sales/contract';
import { Controller, Get, Param, Query, Res } from '@nestjs/common';
import { ApiNoContentResponse } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import {
  Access,
  CurrentMembership,
  type Membership,
} from '../access/access.decorator';
import { LinkSigner } from '../access/link-signer';
import { IdParams } from '../common/id-params.dto';
import { RepliesWith } from '../common/replies-with.decorator';
import { TileGrant, TileQuery } from './dto/tile-request.dto';
import { grantPath, MapsService } from './maps.service';
import { imageTypeOf } from './tile-upstream';

@Controller()
export class MapsController {
  constructor(
    private readonly maps: MapsService,
    private readonly signer: LinkSigner,
  ) {}

  @Get('events/:id/map')
  @Access('event')
  map(
    @Param() _params: IdParams,
    @CurrentMembership() membership: Membership,
  ): Promise<EventMap> {
    return this.maps.mapOf(membership);
  }

  /** The signature is the access check: a map view sends no token. */
  @Get('files/tiles/:eventId/:userId/:sourceId')
  @Access('public')
  @RepliesWith(['image/png', 'image/jpeg', 'image/webp'])
  @ApiNoContentResponse({ description: 'The source has no such tile' })
  async tile(
    @Param() grant: TileGrant,
    @Query() { expires = 0, signature = '', ...tile }: TileQuery,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<Buffer | undefined> {
    const seconds = this.signer.verify(grantPath(grant), expires, signature);
    const data = await this.maps.tile(grant, tile);
    reply.header('cache-control', `private, max-age=${seconds}, immutable`);
    const type = imageTypeOf(data);
    if (!type) return void reply.status(204);
    reply.type(type);
    return data;
  }
}
