import {
  type HashCheckReply,
  MINUTE_MS,
  type Photo,
  type PhotoAnalysis,
  type UploadSettings,
} from '@event-photo-sales/contract';
import type { AxiosRequestConfig } from 'axios';
import { http } from '@/services/http';
import { fileBody } from './device/file-body';
import type { UploadItem } from './upload-item';

/** A slow transfer may take as long as it needs. One that stands still this long has dropped. */
const STALL_MS = MINUTE_MS;

export const fetchUploadSettings = async (signal: AbortSignal) =>
  (await http.get<UploadSettings>('/upload-settings', { signal })).data;

/** The ids of those photos that the race has, by either key. */
export async function findOnline(
  eventId: string,
  items: UploadItem[],
  signal: AbortSignal,
): Promise<string[]> {
  const { data } = await http.post<HashCheckReply>(
    `/events/${eventId}/photos/check`,
    {
      hashes: items.map(({ sha256 }) => sha256),
      imageKeys: items.flatMap(({ imageKey }) => imageKey ?? []),
    },
    { signal },
  );
  return items
    .filter(
      ({ sha256, imageKey }) =>
        data.online.includes(sha256!) ||
        data.onlineImageKeys?.includes(imageKey!),
    )
    .map(({ id }) => id);
}

interface Transfer {
  file: string;
  signal: AbortSignal;
  onProgress?: (share: number) => void;
}

async function sendJpeg<Reply>(
  request: AxiosRequestConfig,
  { file, signal, onProgress }: Transfer,
): Promise<Reply> {
  const transfer = new AbortController();
  const abort = () => transfer.abort();
  let stall = setTimeout(abort, STALL_MS);
  signal.addEventListener('abort', abort);
  if (signal.aborted) abort();
  try {
    const body = await fileBody(file, (share) => {
      clearTimeout(stall);
      stall = setTimeout(abort, STALL_MS);
      onProgress?.(share);
    });
    const { data } = await http.request<Reply>({
      ...request,
      ...body,
      headers: { 'Content-Type': 'image/jpeg' },
      signal: transfer.signal,
      timeout: 0,
    });
    return data;
  } finally {
    clearTimeout(stall);
    signal.removeEventListener('abort', abort);
  }
}

export const analysePhoto = (eventId: string, transfer: Transfer) =>
  sendJpeg<PhotoAnalysis>(
    { method: 'post', url: `/events/${eventId}/photos/analysis` },
    transfer,
  );

export const uploadPhoto = (
  { eventId, sha256, imageKey }: UploadItem,
  transfer: Transfer,
) =>
  sendJpeg<Photo>(
    {
      method: 'put',
      url: `/events/${eventId}/photos`,
      params: { sha256, imageKey },
    },
    transfer,
  );
