import type { RequestInput } from './sendRequest';

const WRONG_TYPES = [undefined, null, [], { a: 1 }];
const TEXTS = ['', 'a\0b', '\ud800', '__proto__', '../../x', '%zz\r\n\'"<\\', '9'.repeat(3000)];
const NUMBERS = [0, -1, 0.5, 2 ** 31, 2 ** 53 - 1, 1e308, 1e-200, 5e-324, 'NaN', 'Infinity', ''];
const DATES = [
  '0000-01-01',
  '2000-01-01',
  '2027-02-30',
  '2099-12-31',
  '9999-12-31',
  '+275760-09-13',
];
const CLOCK_TIMES = ['00:00', '23:59', '24:00', '08:60'];
const INSTANTS = [
  '0000-01-01T00:00:00+23:59',
  '1969-12-31T23:59:59Z',
  '2027-06-12T23:59:60Z',
  '9999-12-31T23:59:59-23:59',
];
const ADDRESSES = [`${'9'.repeat(150)} N Alder St, Chicago, IL`, '1 constructor St, constructor'];

/** Invalid and boundary values for a field whose valid value is `value`. */
const listReplacements = (value: unknown): unknown[] => {
  if (typeof value === 'number') {
    return [...WRONG_TYPES, ...NUMBERS];
  }
  if (value instanceof Blob) {
    return ['', new File([], 'empty'), new File(['a\0b,\xff\n"'], 'a\0b')];
  }
  if (typeof value !== 'string') {
    return [...WRONG_TYPES, 'text'];
  }
  return [
    ...WRONG_TYPES,
    ...TEXTS,
    `${value}\0`,
    ...(/^\d{4}-\d\d-\d\d$/.test(value) ? DATES : []),
    ...(/^\d\d:\d\d$/.test(value) ? CLOCK_TIMES : []),
    ...(/^\d{4}-\d\d-\d\dT/.test(value) ? INSTANTS : []),
    ...(value.includes('Chicago') ? ADDRESSES : []),
  ];
};

interface Mutation<Value> {
  path: string[];
  replacement: unknown;
  result: Value;
}

/** Yields copies of `container` with one value replaced, at any depth. */
function* mutateFields(container: object): Generator<Mutation<object>> {
  for (const [key, value] of Object.entries(container)) {
    const copyWith = (newValue: unknown) =>
      Object.assign(Array.isArray(container) ? [] : {}, container, { [key]: newValue });
    for (const replacement of listReplacements(value)) {
      yield { path: [key], replacement, result: copyWith(replacement) };
    }
    if (typeof value === 'object' && !(value instanceof Blob)) {
      for (const { path, replacement, result } of mutateFields(value)) {
        yield { path: [key, ...path], replacement, result: copyWith(result) };
      }
    }
  }
}

/** Lists copies of `input` in which one field has an invalid or boundary value. */
export const listMutations = (input: RequestInput): Mutation<RequestInput>[] =>
  Object.entries(input).flatMap(([location, fields]) =>
    [...mutateFields(fields)].map(mutation => ({
      ...mutation,
      result: { ...input, [location]: mutation.result },
    })),
  );
