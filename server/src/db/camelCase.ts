import {
  CamelCasePlugin,
  type PluginTransformResultArgs,
  type QueryResult,
  type UnknownRow,
} from 'kysely';

/**
 * Works out a result's column names once. Kysely's own plugin builds each row key by key, which
 * on a large search costs a third as much again as reading the rows.
 */
export class CamelCaseColumns extends CamelCasePlugin {
  override async transformResult({
    result,
  }: PluginTransformResultArgs): Promise<QueryResult<UnknownRow>> {
    const names = Object.keys(result.rows[0] ?? {}).map(column => this.camelCase(column));
    const blank: UnknownRow = Object.fromEntries(names.map(name => [name, null]));
    const rows = result.rows.map(row => {
      const renamed = { ...blank };
      Object.values(row).forEach((value, index) => {
        renamed[names[index]] = value;
      });
      return renamed;
    });
    return { ...result, rows };
  }
}
