export function watchNetwork(
  listener: (connected: boolean) => void,
): () => void {
  const stop = new AbortController();
  const report = () => listener(navigator.onLine);
  for (const name of ['online', 'offline'])
    addEventListener(name, report, { signal: stop.signal });
  report();
  return () => stop.abort();
}
