/** Every binary format opens with its version, so that a later release can tell the old from the new. */
export function withVersion(version: number, body: Uint8Array): Buffer {
  return Buffer.concat([Uint8Array.of(version), body]);
}

export function bodyOfVersion(version: number, bytes: Uint8Array): Uint8Array {
  if (bytes[0] !== version) {
    throw new Error(`Stored data has format ${bytes[0]}, and this release reads format ${version}.`);
  }
  return bytes.subarray(1);
}
