/** Values that fit a JSON Schema, and ways to bend them at one place. */
import fc from 'fast-check';

const ODD_TEXTS = [
  ...['', ' ', '\0', 'a\0b', '\ud800', '🚗'.repeat(40), 'x'.repeat(5000), '\r\nBcc: a@example.org'],
  ...['%', '_', "'", '"', '\\', '*', '(', 'a OR b', '__proto__', 'constructor', '../..', '%00'],
  ...['NaN', '1e999', '-0', '0x10', '1,2', '1,2,3,4', '180,90,180,90', '-180,-90,180,90', '1e-320'],
  ...['0000-01-01T00:00:00Z', '9999-12-31T23:59:59+23:59', '2030-02-30T00:00:00Z', '24:00'],
];
const ODD_NUMBERS = [0, -1, 0.5, 90, -90, 180, 360, 2 ** 31, 2 ** 53 - 1, 2 ** 63, 1e308, 5e-324];

const oddText = fc.oneof(fc.constantFrom(...ODD_TEXTS), fc.string({ unit: 'binary' }));
const oddNumber = fc.constantFrom(...ODD_NUMBERS);
const oddValue = fc.oneof(
  oddText,
  oddNumber,
  fc.jsonValue({ maxDepth: 1 }),
  fc.constant(undefined),
);

/** `hints` gives, by field name or format, values that a schema alone would never hit on. */
export function fitting(schema, hints, name = '') {
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map((choice) => fitting(choice, hints, name)));
  if ('const' in schema) return fc.constant(schema.const);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  const hint = hints[name] ?? hints[schema.format];
  if (hint) return hint;

  const range = { min: schema.minimum ?? 0, max: schema.maximum ?? 1000 };
  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties).map(([key, field]) => [
        key,
        fitting(field, hints, key),
      ]);
      return fc.record(Object.fromEntries(fields), {
        requiredKeys: schema.required ?? [],
        noNullPrototype: true,
      });
    }
    case 'array':
      return fc.array(fitting(schema.items, hints, name), {
        minLength: schema.minItems,
        maxLength: 3,
      });
    case 'string':
      return fc.string({ unit: 'grapheme', minLength: schema.minLength, maxLength: 10 });
    case 'integer':
      return fc.integer(range);
    case 'number':
      return fc.double({ ...range, noNaN: true });
    case 'boolean':
      return fc.boolean();
    default:
      return fc.constant(null);
  }
}

/** Mostly keeps the type of what it replaces, so as to get past the first check. */
function bendOnce(value) {
  if (typeof value === 'string') return fc.oneof(oddText, oddText, oddValue);
  if (typeof value === 'number') return fc.oneof(oddNumber, oddNumber, oddValue);
  const bendAt = (key) =>
    bendOnce(value[key]).map((bent) => Object.assign(structuredClone(value), { [key]: bent }));
  return fc.oneof(
    oddValue,
    ...Object.keys(value ?? {}).flatMap((key) => [bendAt(key), bendAt(key)]),
  );
}

export const bent = (values) => fc.oneof(values, values.chain(bendOnce), values.chain(bendOnce));
