/** Takes from Node what the phones' engine, Hermes, does not have. */
delete Array.prototype.toSorted;
delete Intl.NumberFormat.prototype.formatToParts;

const HERMES_INTL = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];
for (const name of Object.getOwnPropertyNames(Intl)) {
  if (!HERMES_INTL.includes(name)) Reflect.deleteProperty(Intl, name);
}

// Expo is about to put its own in this one's place, which needs a phone.
globalThis.nodeFetch = fetch;
