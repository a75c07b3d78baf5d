// Opens the app from the copy that data/device/offline-start.web.ts keeps, when the network fails. API calls pass by.
const APP_FILES = new Set(['document', 'script', 'style', 'font', 'image']);

self.addEventListener('fetch', (event) => {
  if (!APP_FILES.has(event.request.destination)) return;
  event.respondWith(
    fetch(event.request).catch(
      async () => (await self.caches.match(event.request, { ignoreVary: true })) ?? Response.error(),
    ),
  );
});
