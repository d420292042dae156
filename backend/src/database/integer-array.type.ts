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
