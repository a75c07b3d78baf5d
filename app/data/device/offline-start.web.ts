/** Keeps a copy of the page's own files, so that it opens with no signal. Browsers allow it on HTTPS and localhost. */
export async function prepareOfflineStart(): Promise<void> {
  if (__DEV__ || !window.isSecureContext) return;
  const loaded = performance.getEntriesByType('resource').map(({ name }) => name);
  const files = [
    ...new Set([`${location.origin}/`, ...loaded.filter((url) => /\.(js|css|ttf|svg)$/.test(url))]),
  ];
  try {
    const copy = await caches.open('app');
    await copy.addAll(files);
    for (const request of await copy.keys()) if (!files.includes(request.url)) await copy.delete(request);
    await navigator.serviceWorker.register('/offline-worker.js');
  } catch {
    // Already offline, or in a private window. Any earlier copy stays, and the app runs without one.
  }
}
