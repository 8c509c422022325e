/** Lets the web app open with no network, on the map that `device/map/keepOffline.web.ts` kept. */
import { clientsClaim } from 'workbox-core';
import { addRoute, precache, PrecacheFallbackPlugin } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { CacheFirst, NetworkFirst, NetworkOnly } from 'workbox-strategies';

/** Filled in by `scripts/exportWeb.mjs`. */
declare const APP_FILES: { url: string; revision: string }[];
declare const skipWaiting: () => Promise<void>;

const networkTimeoutSeconds = 4;

precache(APP_FILES);

// Pages come from the server while it answers, so that a new release shows at the next load.
const appPage = new PrecacheFallbackPlugin({ fallbackURL: '/index.html' });
const pages = new NetworkOnly({ networkTimeoutSeconds, plugins: [appPage] });
registerRoute(new NavigationRoute(pages, { denylist: [/^\/elsewhere\.html/] }));
addRoute();

// The app decides which tiles are kept.
const readOnly = { cacheWillUpdate: () => Promise.resolve(null) };
registerRoute(/\/map\/tiles\//, new CacheFirst({ cacheName: 'map', plugins: [readOnly] }));
registerRoute(/\/map\//, new NetworkFirst({ cacheName: 'map', networkTimeoutSeconds }));

void skipWaiting();
clientsClaim();
