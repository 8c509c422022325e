/** What the web app's page does beside running the app. */

// A page that is served over plain HTTP cannot have one.
if ('serviceWorker' in navigator) void navigator.serviceWorker.register('/serviceWorker.js');

// Tabs share one storage: two would overwrite each other's outbox, and both would speak the trip.
// So the app runs in the tab that opened it last.
const tabs = new BroadcastChannel('tabs');
tabs.onmessage = () => location.replace('/elsewhere.html');
tabs.postMessage('opened');
addEventListener('pageshow', ({ persisted }) => {
  if (persisted) location.reload();
});
