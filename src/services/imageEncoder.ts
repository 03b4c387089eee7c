export type EncodedImage = { path: string; width: number; height: number };

export interface ImageEncoder {
  /**
   * Writes `sourceUri` to a temporary file as an upright JPEG without metadata. The image is scaled down
   * to `maxLongEdge` pixels and never enlarged. Rejects if the source cannot be decoded.
   */
  encodeJpeg(sourceUri: string, maxLongEdge: number): Promise<EncodedImage>;
}
