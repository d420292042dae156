import type { AxiosRequestConfig } from 'axios';
import { shelved } from './shelf.web';

export const fileBody = async (
  name: string,
  onProgress: (share: number) => void,
): Promise<AxiosRequestConfig> => ({
  data: await shelved(name),
  onUploadProgress: ({ progress = 0 }) => onProgress(progress),
});
