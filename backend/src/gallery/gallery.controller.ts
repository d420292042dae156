import type {
  DeletionOutcome,
  GalleryPage,
  Photo,
} from '@event-photo-sales/contract';
import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  Param,
  Patch,
  Post,
  Put,
  Query,
} from '@nestjs/common';
import {
  Access,
  CurrentMembership,
  type Membership,
} from '../access/access.decorator';
import { IdParams } from '../common/id-params.dto';
import {
  BibChangesDto,
  BibCorrectionDto,
  GalleryQueryDto,
  PhotoSelectionDto,
} from './dto/gallery.dto';
import { GalleryRepository } from './gallery.repository';
import { PhotoEditingService } from './photo-editing.service';

@Controller()
export class GalleryController {
  constructor(
    private readonly pages: GalleryRepository,
    private readonly editing: PhotoEditingService,
  ) {}

  @Get('events/:id/photos')
  @Access('event')
  page(
    @Param() { id }: IdParams,
    @Query() query: GalleryQueryDto,
  ): Promise<GalleryPage> {
    return this.pages.forApp(id, query);
  }

  @Post('events/:id/photos/delete')
  @HttpCode(200)
  @Access('event')
  deleteAll(
    @Param() _: IdParams,
    @Body() { photoIds }: PhotoSelectionDto,
    @CurrentMembership() editor: Membership,
  ): Promise<DeletionOutcome> {
    return this.editing.deleteAll(editor, photoIds);
  }

  @Delete('photos/:id')
  @Access('photo')
  deleteOne(
    @Param() { id }: IdParams,
    @CurrentMembership() editor: Membership,
  ): Promise<Photo> {
    return this.editing.deleteOne(editor, id);
  }

  @Patch('photos/:id/bibs')
  @Access('photo')
  changeBibs(
    @Param() { id }: IdParams,
    @Body() changes: BibChangesDto,
    @CurrentMembership() editor: Membership,
  ): Promise<Photo> {
    return this.editing.correctBibs(editor, id, changes);
  }

  @Put('photos/:id/bibs')
  @Access('photo')
  correctBibs(
    @Param() { id }: IdParams,
    @Body() { bibs }: BibCorrectionDto,
    @CurrentMembership() editor: Membership,
  ): Promise<Photo> {
    return this.editing.correctBibs(editor, id, bibs);
  }
}
