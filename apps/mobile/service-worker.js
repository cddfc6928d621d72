/* global self, caches */
// Keeps the app's files, so that a browser can load it offline. The build puts `self.build` above this.
const { version, addresses } = self.build;

self.addEventListener('install', (event) => {
  event.waitUntil(caches.open(version).then((cache) => cache.addAll(addresses)));
});

// A new version waits for the old one's tabs to close, because they may still ask for its files.
self.addEventListener('activate', (event) => {
  const dropOthers = (names) =>
    Promise.all(names.filter((name) => name !== version).map((name) => caches.delete(name)));
  event.waitUntil(
    caches
      .keys()
      .then(dropOthers)
      .then(() => self.clients.claim()),
  );
});

async function page(request) {
  const fresh = await fetch(request.url, { signal: AbortSignal.timeout(3000) }).catch(() => null);
  return fresh?.ok ? fresh : ((await caches.match('/index.html')) ?? fetch(request));
}

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.origin || pathname.startsWith('/api/')) return;
  const kept = () => caches.match(request, { ignoreVary: true }).then((file) => file ?? fetch(request));
  event.respondWith(request.mode === 'navigate' ? page(request) : kept());
});
