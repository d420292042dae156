import { Injectable } from '@nestjs/common';
import {
  createHmac,
  type KeyObject,
  randomUUID,
  timingSafeEqual,
} from 'node:crypto';
import { Secrets } from '../settings/secrets';
import type { UserEntity } from '../users/user.entity';

type Owner = Pick<UserEntity, 'id' | 'tokenEpoch'>;
const NOBODY: Owner = { id: '', tokenEpoch: 0 };

/**
 * Proof that a device once gave an account's present password. A key opens
 * nothing, and names nobody: it only earns its own count of tries.
 */
@Injectable()
export class DeviceKeys {
  private readonly secret: KeyObject;

  constructor(secrets: Secrets) {
    this.secret = secrets.key('device-key-secret');
  }

  issue({ id, tokenEpoch }: Owner, deviceId: string = randomUUID()): string {
    const signature = createHmac('sha256', this.secret)
      .update(JSON.stringify([deviceId, id, tokenEpoch]))
      .digest('base64url');
    return `${deviceId}.${signature}`;
  }

  /** The device's id, if the key was issued to that account. */
  deviceOf(owner: Owner | null, key = ''): string | undefined {
    const [deviceId] = key.split('.');
    const given = Buffer.from(key);
    const expected = Buffer.from(this.issue(owner ?? NOBODY, deviceId));
    return given.length === expected.length && timingSafeEqual(given, expected)
      ? deviceId
      : undefined;
  }
}
