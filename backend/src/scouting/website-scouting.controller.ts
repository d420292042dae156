import type {
  CourseReceipt,
  Plan,
  Receipt,
  RunnerPositions,
} from '@event-photo-sales/contract';
import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  Param,
  Put,
  Query,
} from '@nestjs/common';
import type { IncomingMessage } from 'node:http';
import { Access } from '../access/access.decorator';
import { WebsiteIdParams } from '../common/id-params.dto';
import { JpegBody } from '../photos/jpeg-body.decorator';
import { CoursesService } from './courses.service';
import { PutCourseDto } from './dto/course.dto';
import { CourseParams, SpotParams, StreetPhotoParams } from './dto/params.dto';
import {
  PointDto,
  PutRunnerPositionsDto,
  RunnerPositionsQuery,
} from './dto/position.dto';
import { PutSpotDto } from './dto/spot.dto';
import { PlanChanges } from './plan-changes';
import { PlanReader } from './plan-reader';
import { RunnerPositionsService } from './runner-positions.service';
import { SpotsService } from './spots.service';
import { StreetPhotosService } from './street-photos.service';

@Controller('website/events/:id')
export class WebsiteScoutingController {
  constructor(
    private readonly plans: PlanReader,
    private readonly changes: PlanChanges,
    private readonly courses: CoursesService,
    private readonly spots: SpotsService,
    private readonly streetPhotos: StreetPhotosService,
    private readonly runners: RunnerPositionsService,
  ) {}

  @Get('plan')
  @Access('website')
  plan(@Param() { id }: WebsiteIdParams): Promise<Plan> {
    return this.plans.read(id);
  }

  @Put('courses/:courseId')
  @Access('website')
  putCourse(
    @Param() { id, courseId }: CourseParams,
    @Body() dto: PutCourseDto,
  ): Promise<CourseReceipt> {
    return this.courses.put(id, courseId, dto);
  }

  @Delete('courses/:courseId')
  @HttpCode(204)
  @Access('website')
  removeCourse(@Param() { id, courseId }: CourseParams): Promise<void> {
    return this.changes.remove('courses', id, courseId);
  }

  @Put('spots/:spotId')
  @Access('website')
  async putSpot(
    @Param() { id, spotId }: SpotParams,
    @Body() dto: PutSpotDto,
  ): Promise<Receipt> {
    await this.spots.put(id, [{ ...dto, id: spotId }]);
    return { id: spotId };
  }

  @Delete('spots/:spotId')
  @HttpCode(204)
  @Access('website')
  removeSpot(@Param() { id, spotId }: SpotParams): Promise<void> {
    return this.changes.remove('spots', id, spotId);
  }

  @Put('street-photos/:photoId')
  @Access('website')
  async putStreetPhoto(
    @Param() { id, photoId }: StreetPhotoParams,
    @Query() point: PointDto,
    @JpegBody() body: IncomingMessage,
  ): Promise<Receipt> {
    await this.streetPhotos.put(id, photoId, point, body);
    return { id: photoId };
  }

  @Delete('street-photos/:photoId')
  @HttpCode(204)
  @Access('website')
  removeStreetPhoto(
    @Param() { id, photoId }: StreetPhotoParams,
  ): Promise<void> {
    return this.streetPhotos.remove(id, photoId);
  }

  @Put('runner-positions')
  @Access('website')
  async putRunnerPositions(
    @Param() { id }: WebsiteIdParams,
    @Body() { positions }: PutRunnerPositionsDto,
  ): Promise<Receipt> {
    await this.runners.add(id, positions);
    return { id };
  }

  @Get('runner-positions')
  @Access('website')
  runnerPositions(
    @Param() { id }: WebsiteIdParams,
    @Query() { at }: RunnerPositionsQuery,
  ): Promise<RunnerPositions> {
    return this.runners.nearest(id, at);
  }

  @Delete('runner-positions')
  @HttpCode(204)
  @Access('website')
  clearRunnerPositions(@Param() { id }: WebsiteIdParams): Promise<void> {
    return this.runners.clear(id);
  }
}
