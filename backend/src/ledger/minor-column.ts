import { BigIntType } from '@mikro-orm/core';

/** An amount in minor units, which a double holds exactly. */
export const minor = () => ({ type: new BigIntType('number') });
