import type {
  FaceMatches,
  FaceTagging,
  FaceTaggingReply,
  PhotoFaces,
} from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { ApiError, notFound } from '../common/api-error';
import { Database } from '../database/database';
import { PhotoTagsService } from '../photos/photo-tags.service';
import { faceDistance, SAME_FACE } from './face-descriptor';
import { FaceEntity } from './face.entity';
import { FaceRepository } from './face.repository';

@Injectable()
export class FaceMatchService {
  constructor(
    private readonly db: Database,
    private readonly faces: FaceRepository,
    private readonly tags: PhotoTagsService,
  ) {}

  async list(photoId: string): Promise<PhotoFaces> {
    const { matching } = await this.stateOf(photoId);
    const faces = await this.db.em.find(
      FaceEntity,
      { photoId },
      { fields: ['box'] },
    );
    faces.sort((a, b) => a.box.x - b.box.x);
    return { matching, faces: faces.map(({ id, box }) => ({ id, box })) };
  }

  async matches(
    photoId: string,
    faceId: string,
    bib: number,
  ): Promise<FaceMatches> {
    const { eventId, faceIds } = await this.lookalikes(photoId, faceId);
    return {
      matches: await this.faces.photosWithout(bib, faceIds),
      pendingCount: await this.faces.countUnscanned(eventId),
    };
  }

  async tag(
    photoId: string,
    faceId: string,
    { bib, photoIds }: FaceTagging,
  ): Promise<FaceTaggingReply> {
    const { faceIds } = await this.lookalikes(photoId, faceId);
    const confirmed = await this.db.em.find(FaceEntity, {
      id: { $in: faceIds },
      photoId: { $in: photoIds },
    });
    return {
      photoIds: await this.tags.add(
        confirmed.map((face) => face.photoId),
        bib,
      ),
    };
  }

  private async stateOf(photoId: string) {
    const state = await this.faces.stateOf(photoId);
    if (!state) throw notFound('photo');
    return state;
  }

  /** The same face in the event's other photos, closest first. */
  private async lookalikes(photoId: string, faceId: string) {
    const { eventId, matching } = await this.stateOf(photoId);
    if (matching === 'off')
      throw new ApiError(
        'face_matching_off',
        'Face matching is off for this event',
      );
    const face = await this.db.em.findOne(FaceEntity, { id: faceId, photoId });
    if (!face) throw notFound('face');
    const near: { id: string; distance: number }[] = [];
    for await (const page of this.faces.others(eventId, photoId)) {
      for (const { id, descriptor } of page) {
        const distance = faceDistance(face.descriptor, descriptor);
        if (distance <= SAME_FACE) near.push({ id, distance });
      }
      // So that other requests are answered while a large event is searched.
      await nextTurn();
    }
    near.sort((a, b) => a.distance - b.distance);
    return { eventId, faceIds: near.map(({ id }) => id) };
  }
}
