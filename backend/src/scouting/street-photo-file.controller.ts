import {
  Controller,
  Get,
  Param,
  Query,
  Res,
  type StreamableFile,
} from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { Access } from '../access/access.decorator';
import { RepliesWith } from '../common/replies-with.decorator';
import {
  PhotoFileParams,
  SignedLinkQuery,
} from '../photos/dto/photo-queries.dto';
import { SignedPhotoSender } from '../photos/signed-photo-sender';
import { StreetPhotosService } from './street-photos.service';

@Controller('files/street-photos')
export class StreetPhotoFileController {
  constructor(
    private readonly photos: StreetPhotosService,
    private readonly sender: SignedPhotoSender,
  ) {}

  @Get(':id/:size')
  @Access('public')
  @RepliesWith(['image/jpeg'])
  read(
    @Param() { id, size }: PhotoFileParams,
    @Query() link: SignedLinkQuery,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<StreamableFile> {
    return this.sender.send(
      { ...link, folder: `/street-photos/${id}`, size },
      reply,
      () => this.photos.findFile(id),
    );
  }
}
