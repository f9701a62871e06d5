import { sql, type RawBuilder } from 'kysely';

/** For `where(column, '=', anyOf(values))`. Unlike `in`, it takes an empty or very long list. */
export const anyOf = <Value>(values: readonly Value[]): RawBuilder<Value> => sql`any(${values})`;
