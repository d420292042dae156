import { AxiosError, type AxiosRequestConfig, CanceledError } from 'axios';
import { http } from '@/services/http';
import { shelved } from './shelf';

/**
 * Makes a request send that file from disk. It is an adapter so that the token,
 * the connection's state and an expired session are handled as for any request.
 */
export async function fileBody(
  name: string,
  onProgress: (share: number) => void,
): Promise<AxiosRequestConfig> {
  const file = shelved(name);
  if (!file.exists) throw new Error(`${name} is not on the shelf`);
  return {
    async adapter(config) {
      const { status, body, headers } = await file
        .upload(http.getUri(config), {
          httpMethod: config.method === 'put' ? 'PUT' : 'POST',
          headers: config.headers.toJSON(true),
          signal: config.signal as AbortSignal,
          onProgress: ({ bytesSent, totalBytes }) =>
            onProgress(bytesSent / totalBytes),
        })
        .catch((error: Error) => {
          throw config.signal?.aborted
            ? new CanceledError()
            : new AxiosError(error.message, AxiosError.ERR_NETWORK, config);
        });
      const response = { status, statusText: '', data: body, headers, config };
      if (status < 300) return response;
      throw new AxiosError(
        `Status ${status}`,
        undefined,
        config,
        undefined,
        response,
      );
    },
  };
}
