import type {
  HashCheckReply,
  Photo,
  UploadSettings,
} from '@event-photo-sales/contract';
import {
  Body,
  Controller,
  Get,
  HttpCode,
  Param,
  Post,
  Put,
  Query,
} from '@nestjs/common';
import type { IncomingMessage } from 'node:http';
import {
  Access,
  CurrentMembership,
  type Membership,
} from '../access/access.decorator';
import { IdParams, WebsiteIdParams } from '../common/id-params.dto';
import {
  HashCheckDto,
  UploadQuery,
  WebsitePhotoQuery,
} from './dto/photo-queries.dto';
import { JpegBody } from './jpeg-body.decorator';
import { PhotoIntakeRepository } from './photo-intake.repository';
import { PhotoIntakeService } from './photo-intake.service';
import { PhotoRepository } from './photo.repository';
import { PhotoSettings } from './photo-settings';

@Controller()
export class PhotosController {
  constructor(
    private readonly intake: PhotoIntakeService,
    private readonly online: PhotoIntakeRepository,
    private readonly reader: PhotoRepository,
    private readonly settings: PhotoSettings,
  ) {}

  @Get('upload-settings')
  @Access('account')
  uploadSettings(): UploadSettings {
    const { PHOTO_LONG_EDGE, PHOTO_QUALITY } = this.settings;
    return { longEdge: PHOTO_LONG_EDGE, quality: PHOTO_QUALITY };
  }

  @Post('events/:id/photos/check')
  @HttpCode(200)
  @Access('event', { openToDemo: true })
  check(
    @Param() { id }: IdParams,
    @Body() keys: HashCheckDto,
  ): Promise<HashCheckReply> {
    return this.online.check(id, keys);
  }

  @Post('website/events/:id/photos/check')
  @HttpCode(200)
  @Access('website')
  async checkForWebsite(
    @Param() { id }: WebsiteIdParams,
    @Body() keys: HashCheckDto,
  ): Promise<HashCheckReply> {
    await this.intake.requireEvent(id);
    return this.online.check(id, keys);
  }

  @Put('events/:id/photos')
  @Access('event')
  upload(
    @Param() { id }: IdParams,
    @Query() { sha256, imageKey }: UploadQuery,
    @CurrentMembership() { userId }: Membership,
    @JpegBody() body: IncomingMessage,
  ): Promise<Photo> {
    return this.intake.fromApp(
      { eventId: id, photographerId: userId, sha256, imageKey },
      body,
    );
  }

  @Get('photos/:id')
  @Access('photo')
  get(@Param() { id }: IdParams): Promise<Photo> {
    return this.reader.get(id);
  }

  @Put('website/photos/:id')
  @Access('website')
  putFromWebsite(
    @Param() { id }: WebsiteIdParams,
    @Query() query: WebsitePhotoQuery,
    @JpegBody() body: IncomingMessage,
  ): Promise<Photo> {
    const bibs =
      query.bibs === undefined
        ? undefined
        : [...new Set(query.bibs.match(/\d+/g)?.map(Number))];
    return this.intake.fromWebsite({ ...query, id, bibs }, body);
  }
}
