import { sha256 as algorithm } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';

const CHUNK = 2 ** 20;

/** Not `crypto.subtle`, which a page served over plain HTTP lacks. Reading each chunk lets the page draw. */
export async function sha256(bytes: Uint8Array<ArrayBuffer>): Promise<string> {
  const blob = new Blob([bytes]);
  const hash = algorithm.create();
  for (let at = 0; at < blob.size; at += CHUNK)
    hash.update(new Uint8Array(await blob.slice(at, at + CHUNK).arrayBuffer()));
  return bytesToHex(hash.digest());
}
