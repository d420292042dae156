import { ArrayType } from '@mikro-orm/core';

/** An `integer[]` column. MikroORM's own array is of text. */
export class IntegerArrayType extends ArrayType<number> {
  constructor() {
    super(Number);
  }

  override getColumnType(): string {
    return 'integer[]';
  }
}

/** A `text[]` column of ids. MikroORM's own leaves the id "null" unquoted, which PostgreSQL reads as no value. */
export class IdArrayType extends ArrayType {
  override convertToDatabaseValue(ids: string[]): string {
    return `{${ids.map((id) => JSON.stringify(id)).join()}}`;
  }
}
