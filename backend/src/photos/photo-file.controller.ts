import {
  Controller,
  Get,
  Param,
  Query,
  Res,
  StreamableFile,
} from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { open } from 'node:fs/promises';
import sql from 'sql-template-tag';
import { Access } from '../access/access.decorator';
import { ApiError, notFound } from '../common/api-error';
import { Database } from '../database/database';
import { PhotoFileParams, SignedLinkQuery } from './dto/photo-queries.dto';
import { PhotoFiles } from './photo-files';
import { PhotoLinkSigner } from './photo-link-signer';

@Controller('files/photos')
export class PhotoFileController {
  constructor(
    private readonly db: Database,
    private readonly files: PhotoFiles,
    private readonly signer: PhotoLinkSigner,
  ) {}

  /** The signature is the access check: an image view sends no token. */
  @Get(':id/:size')
  @Access('public')
  async read(
    @Param() { id, size }: PhotoFileParams,
    @Query() { expires = 0, signature = '' }: SignedLinkQuery,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<StreamableFile> {
    const seconds = this.signer.secondsLeft(
      `/photos/${id}/${size}`,
      expires,
      signature,
    );
    if (!seconds)
      throw new ApiError(
        'link_expired',
        'This link is not valid, or has expired',
      );
    const photo = await this.db.row<{ fileKey: string }>(sql`
      select file_key as "fileKey" from photos where id = ${id} and status <> 'deleted'`);
    if (!photo) throw notFound('photo');
    const file = await open(await this.files.path(photo.fileKey, size)).catch(
      (error: NodeJS.ErrnoException) => {
        throw error.code === 'ENOENT' ? notFound('file') : error;
      },
    );
    reply.header('cache-control', `private, max-age=${seconds}, immutable`);
    return new StreamableFile(file.createReadStream(), {
      type: 'image/jpeg',
      length: (await file.stat()).size,
    });
  }
}
