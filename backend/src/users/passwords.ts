import * as argon2 from '@node-rs/argon2';
import * as bcrypt from '@node-rs/bcrypt';

export const hashPassword = (password: string): Promise<string> =>
  argon2.hash(password);

export const verifyPassword = (
  password: string,
  hash: string,
): Promise<boolean> =>
  hash.startsWith('$argon2')
    ? argon2.verify(hash, password)
    : bcrypt.verify(password, hash);
