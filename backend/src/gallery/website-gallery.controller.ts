import type { GalleryPage, Receipt } from '@event-photo-sales/contract';
import {
  Body,
  Controller,
  Delete,
  Get,
  Param,
  Put,
  Query,
} from '@nestjs/common';
import { Access } from '../access/access.decorator';
import { WebsiteIdParams } from '../common/id-params.dto';
import { WebsiteEventsService } from '../events/website-events.service';
import { OnlinePhotosQuery, PutLikeDto } from './dto/gallery.dto';
import { GalleryRepository } from './gallery.repository';
import { LikesService } from './likes.service';

@Controller('website')
export class WebsiteGalleryController {
  constructor(
    private readonly events: WebsiteEventsService,
    private readonly pages: GalleryRepository,
    private readonly likes: LikesService,
  ) {}

  @Get('events/:id/photos')
  @Access('website')
  async onlinePhotos(
    @Param() { id }: WebsiteIdParams,
    @Query() query: OnlinePhotosQuery,
  ): Promise<GalleryPage> {
    const event = await this.events.get(id);
    return this.pages.forWebsite(event.id, query);
  }

  @Put('likes/:id')
  @Access('website')
  async like(
    @Param() { id }: WebsiteIdParams,
    @Body() { photoId }: PutLikeDto,
  ): Promise<Receipt> {
    await this.likes.put({ id, photoId });
    return { id };
  }

  @Delete('likes/:id')
  @Access('website')
  async unlike(@Param() { id }: WebsiteIdParams): Promise<Receipt> {
    await this.likes.withdraw(id);
    return { id };
  }
}
