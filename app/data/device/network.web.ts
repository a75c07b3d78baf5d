export function watchNetwork(onChange: (isConnected: boolean) => void): () => void {
  const listening = new AbortController();
  window.addEventListener('online', () => onChange(true), listening);
  window.addEventListener('offline', () => onChange(false), listening);
  return () => listening.abort();
}
