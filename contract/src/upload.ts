/** `GET /upload-settings`: how the platform prepares every photo. */
export interface UploadSettings {
  /** In pixels. A smaller photo is never enlarged. */
  longEdge: number;
  /** JPEG quality, out of 100. */
  quality: number;
}

export const DEFAULT_UPLOAD_SETTINGS: UploadSettings = {
  longEdge: 3500,
  quality: 80,
};
