import { Injectable } from '@nestjs/common';
import { unknownReference } from '../common/api-error';
import { requireSame } from '../common/require-same';
import { Database } from '../database/database';
import { LiveLog } from '../live/live-log';
import { PhotoStateService } from '../photos/photo-state.service';
import { PhotoEntity } from '../photos/photo.entity';
import { GalleryRepository } from './gallery.repository';
import { LikeEntity } from './like.entity';

@Injectable()
export class LikesService {
  constructor(
    private readonly db: Database,
    private readonly gallery: GalleryRepository,
    private readonly state: PhotoStateService,
    private readonly live: LiveLog,
  ) {}

  put(like: Pick<LikeEntity, 'id' | 'photoId'>): Promise<void> {
    return this.db.transaction(async () => {
      const photo = await this.gallery.addLike(like);
      if (photo) return this.count(photo, 1);
      const stored = await this.db.em.findOne(LikeEntity, like.id);
      if (!stored) throw unknownReference('photoId', like.photoId);
      requireSame('Like', stored, like);
    });
  }

  withdraw(id: string): Promise<void> {
    return this.db.transaction(async () => {
      const { em } = this.db;
      const like = await em.findOne(LikeEntity, id);
      if (!like) throw unknownReference('like', id);
      if (
        await em.nativeUpdate(
          LikeEntity,
          { id, withdrawn: false },
          { withdrawn: true },
        )
      )
        await this.count(await em.findOneOrFail(PhotoEntity, like.photoId), -1);
    });
  }

  private async count(
    { id, eventId }: Pick<PhotoEntity, 'id' | 'eventId'>,
    step: 1 | -1,
  ): Promise<void> {
    await this.state.count(id, 'likes', step);
    this.live.changed('photo', eventId, id);
  }
}
