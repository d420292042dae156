import * as argon2 from '@node-rs/argon2';
import * as bcrypt from '@node-rs/bcrypt';

// Each is about a second of one core.
const MAX_BCRYPT_COST = 14;
const MAX_ARGON2 = { memoryKiB: 256 * 1024, passesKiB: 1024 * 1024, lanes: 16 };

const BCRYPT = /^\$2[aby]\$(\d\d)\$[./A-Za-z0-9]{53}$/;
const ARGON2 =
  /^\$argon2(id|i|d)\$(v=\d\d\$)?([mtp]=\d+[,$]){3}[+/A-Za-z0-9]{11,100}\$[+/A-Za-z0-9]{16,200}$/;

export const IMPORTABLE_HASH = `a bcrypt hash of cost ${MAX_BCRYPT_COST} at most, or an argon2 hash with m up to ${MAX_ARGON2.memoryKiB}, m × t up to ${MAX_ARGON2.passesKiB} and p up to ${MAX_ARGON2.lanes}`;

export function isImportableHash(hash: string): boolean {
  try {
    const cost = Number(BCRYPT.exec(hash)?.[1]);
    if (cost) return cost >= 4 && cost <= MAX_BCRYPT_COST;
    if (!ARGON2.test(hash)) return false;
    const { memoryCost, timeCost, parallelism } = argon2.parseOptions(hash);
    return (
      memoryCost <= MAX_ARGON2.memoryKiB &&
      memoryCost * timeCost <= MAX_ARGON2.passesKiB &&
      parallelism <= MAX_ARGON2.lanes
    );
  } catch {
    // argon2 refuses to parse what it could not verify.
    return false;
  }
}

export const isArgon2 = (hash: string): boolean => hash.startsWith('$argon2');

export const hashPassword = (password: string): Promise<string> =>
  argon2.hash(password);

export const verifyPassword = (
  password: string,
  hash: string,
): Promise<boolean> =>
  isArgon2(hash)
    ? argon2.verify(hash, password)
    : bcrypt.verify(password, hash);
