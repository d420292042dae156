import { Injectable } from '@nestjs/common';
import {
  createSecretKey,
  type KeyObject,
  randomBytes,
  randomUUID,
} from 'node:crypto';
import {
  existsSync,
  linkSync,
  mkdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { dirname } from 'node:path';
import { OperatorError } from '../common/operator-error';
import { secretPath, WEBSITE_KEY_FILE } from './places';
import type { SecretName } from './secret-kinds';
import { Settings } from './settings';

/** Random values made on first use and kept in DATA_DIR/secrets. */
@Injectable()
export class Secrets {
  constructor(private readonly settings: Settings) {}

  text(name: SecretName): string {
    const path = secretPath(this.settings.DATA_DIR, name);
    if (!existsSync(path)) {
      const draft = `${path}.${randomUUID()}`;
      mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
      writeFileSync(draft, randomBytes(32).toString('base64'), {
        mode: 0o600,
        flush: true,
      });
      try {
        // Unlike a rename, a link fails if another process got there first.
        linkSync(draft, path);
      } catch (error) {
        if (!existsSync(path)) throw error;
      } finally {
        rmSync(draft);
      }
    }
    const text = readFileSync(path, 'utf8').trim();
    if (text) return text;
    throw new OperatorError(
      `${path} is empty. Copy it from a backup, or delete it to have a new one made.`,
    );
  }

  key(name: SecretName): KeyObject {
    return createSecretKey(this.text(name), 'utf8');
  }

  websiteKey(): string {
    return this.settings.WEBSITE_KEY ?? this.text(WEBSITE_KEY_FILE);
  }
}
