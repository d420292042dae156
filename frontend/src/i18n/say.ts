import { currentLocale } from './locale';
import { type Translate, translator } from './translate';

/** For words needed outside a component. */
export const say: Translate = (key, values) =>
  translator(currentLocale())(key, values);
