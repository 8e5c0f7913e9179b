/* global self, caches, BUILD */
// Keeps a copy of the app's own files, so that it starts without its server. The build puts BUILD in front of this.

self.addEventListener('install', event =>
  event.waitUntil(caches.open(BUILD.version).then(cache => cache.addAll(BUILD.files))),
);

self.addEventListener('activate', event => {
  const dropOld = names => Promise.all(names.filter(name => name !== BUILD.version).map(name => caches.delete(name)));
  event.waitUntil(caches.keys().then(dropOld));
});

self.addEventListener('fetch', event => {
  const kept = caches.match(event.request, { cacheName: BUILD.version, ignoreSearch: true });
  event.respondWith(kept.then(response => response ?? Response.error()));
});
