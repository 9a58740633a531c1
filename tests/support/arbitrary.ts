import fc from 'fast-check';
import {MATCH_LIMITS} from 'core/matches/match';

const upTo = max => fc.oneof(fc.integer({min: 0, max}), fc.constant(max));

// A number that is not listed here is tried up to the highest score.
const NUMBERS = {
  safetiesAttempted: upTo(MATCH_LIMITS.rackCount),
  safetiesSuccessful: upTo(MATCH_LIMITS.rackCount),
  fouls: upTo(MATCH_LIMITS.rackCount),
};

/** Any value that a schema's type allows, so that a new field or option is tried unasked. */
export function arbitraryOf(schema, name = '') {
  const inner = () => arbitraryOf(schema.wrapped, name);
  switch (schema.type) {
    case 'object':
      return fc.record(
        Object.fromEntries(
          Object.entries(schema.entries).map(([key, entry]) => [
            key,
            arbitraryOf(entry, key),
          ]),
        ),
        {noNullPrototype: true},
      );
    case 'array':
      return fc.array(arbitraryOf(schema.item), {maxLength: 4});
    case 'record':
      return fc.dictionary(
        fc.constantFrom('a', 'b'),
        arbitraryOf(schema.value),
        {noNullPrototype: true},
      );
    case 'custom':
      return fc.record({path: fc.array(fc.nat())}, {noNullPrototype: true});
    case 'optional':
    case 'nullish':
      return inner();
    case 'nullable':
      return fc.option(inner());
    case 'union':
      return fc.oneof(...schema.options.map(option => arbitraryOf(option)));
    case 'picklist':
      return fc.constantFrom(...schema.options);
    case 'literal':
      return fc.constant(schema.literal);
    case 'boolean':
      return fc.boolean();
    case 'string':
      if (schema.pipe?.some(step => step.type === 'iso_date')) {
        return fc.constantFrom('2025-09-01', '2026-05-31');
      }
      return fc.string({
        unit: fc.constantFrom('a', '"', '\\', '丁', '🎱', '\ud83c'),
      });
    case 'number':
      return (
        NUMBERS[name] ?? upTo(name.endsWith('At') ? 4e12 : MATCH_LIMITS.score)
      );
    default:
      throw new Error(`No generator for a schema of type ${schema.type}`);
  }
}
