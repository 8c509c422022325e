// A page that is served over plain HTTP cannot have one.
if ('serviceWorker' in navigator) void navigator.serviceWorker.register('/serviceWorker.js');
