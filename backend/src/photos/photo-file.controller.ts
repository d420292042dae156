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
import { PhotoFileParams, SignedLinkQuery } from './dto/photo-queries.dto';
import { PhotoRepository } from './photo.repository';
import { SignedPhotoSender } from './signed-photo-sender';

@Controller('files/photos')
export class PhotoFileController {
  constructor(
    private readonly photos: PhotoRepository,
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
      { ...link, folder: `/photos/${id}`, size },
      reply,
      () => this.photos.fileOf(id),
    );
  }
}
