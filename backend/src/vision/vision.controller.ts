import type {
  FaceMatches,
  FaceTaggingReply,
  PhotoAnalysis,
  PhotoFaces,
} from '@event-photo-sales/contract';
import {
  Body,
  Controller,
  Get,
  HttpCode,
  Param,
  Post,
  Query,
} from '@nestjs/common';
import type { IncomingMessage } from 'node:http';
import { Access } from '../access/access.decorator';
import { IdParams } from '../common/id-params.dto';
import { JpegBody } from '../photos/jpeg-body.decorator';
import { AnalysisService } from './analysis.service';
import { BibQuery, FaceParams, FaceTaggingDto } from './dto/face.dto';
import { FaceMatchService } from './face-match.service';

@Controller()
export class VisionController {
  constructor(
    private readonly analysis: AnalysisService,
    private readonly faces: FaceMatchService,
  ) {}

  @Post('events/:id/photos/analysis')
  @HttpCode(200)
  @Access('event')
  analyse(
    @Param() _: IdParams,
    @JpegBody() body: IncomingMessage,
  ): Promise<PhotoAnalysis> {
    return this.analysis.analyse(body);
  }

  @Get('photos/:id/faces')
  @Access('photo')
  list(@Param() { id }: IdParams): Promise<PhotoFaces> {
    return this.faces.list(id);
  }

  @Get('photos/:id/faces/:faceId/matches')
  @Access('photo')
  matches(
    @Param() { id, faceId }: FaceParams,
    @Query() { bib }: BibQuery,
  ): Promise<FaceMatches> {
    return this.faces.matches(id, faceId, bib);
  }

  @Post('photos/:id/faces/:faceId/tags')
  @HttpCode(200)
  @Access('photo')
  tag(
    @Param() { id, faceId }: FaceParams,
    @Body() tagging: FaceTaggingDto,
  ): Promise<FaceTaggingReply> {
    return this.faces.tag(id, faceId, tagging);
  }
}
