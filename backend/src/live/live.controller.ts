import { Controller, Get, Headers, Res } from '@nestjs/common';
import { ApiHeader, getSchemaPath } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import { Access, CurrentViewer, type Viewer } from '../access/access.decorator';
import { ApiError } from '../common/api-error';
import { RepliesWith } from '../common/replies-with.decorator';
import { LiveHub } from './live-hub';

@Controller('live')
export class LiveController {
  constructor(private readonly hub: LiveHub) {}

  @Get()
  @Access('account')
  @RepliesWith(['text/event-stream'], {
    type: 'array',
    items: { $ref: getSchemaPath('LiveMessage') },
  })
  @ApiHeader({
    name: 'Last-Event-ID',
    required: false,
    description: "An event's id, or the `seq` of a reply from /today",
  })
  stream(
    @CurrentViewer() viewer: Viewer,
    @Res() reply: FastifyReply,
    @Headers() { 'last-event-id': lastId }: Record<string, string | undefined>,
  ): Promise<void> {
    if (lastId && !/^\d{1,15}$/.test(lastId))
      throw new ApiError(
        'invalid',
        'Last-Event-ID must be an event id, of at most 15 digits',
      );
    return this.hub.open(viewer, reply, lastId ? Number(lastId) : undefined);
  }
}
