import { reportError } from '@/services/error-reporter';

/** When a graphics driver refuses a shader, MapLibre throws from its frame and fires no event. */
export function onShaderFailure(listener: () => void): () => void {
  const onError = (event: ErrorEvent) => {
    if (!/Could not compile \w+ shader|failed to link/.test(event.message))
      return;
    event.preventDefault();
    reportError(event.error, 'Drawing the map', { expected: true });
    listener();
  };
  window.addEventListener('error', onError);
  return () => window.removeEventListener('error', onError);
}
