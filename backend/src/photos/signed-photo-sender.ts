import { Injectable, StreamableFile } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { open } from 'node:fs/promises';
import { LinkSigner } from '../access/link-signer';
import { notFound } from '../common/api-error';
import type { SignedLinkQuery } from './dto/photo-queries.dto';
import { PhotoFiles } from './photo-files';
import type { PhotoSize } from './photo-places';

interface SignedLink extends SignedLinkQuery {
  /** As it was signed, without the size. */
  folder: `/${string}`;
  size: PhotoSize;
}

/** Answers a signed link. The signature is the access check: an image view sends no token. */
@Injectable()
export class SignedPhotoSender {
  constructor(
    private readonly files: PhotoFiles,
    private readonly signer: LinkSigner,
  ) {}

  async send(
    { folder, size, expires = 0, signature = '' }: SignedLink,
    reply: FastifyReply,
    findFile: () => Promise<{ fileKey: string } | null | undefined>,
  ): Promise<StreamableFile> {
    const seconds = this.signer.verify(`${folder}/${size}`, expires, signature);
    const photo = await findFile();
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
