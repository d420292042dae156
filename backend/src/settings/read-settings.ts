import type { FactoryProvider, Type } from '@nestjs/common';
import { plainToInstance } from 'class-transformer';
import { validateSync } from 'class-validator';
import { OperatorError } from '../common/operator-error';
import { describeFaults } from '../common/validation';

export type Environment = Record<string, string | undefined>;
export const ENVIRONMENT = Symbol('environment');

/** Fills a class whose fields are named after environment variables. An empty one is unset. */
export function readSettings<T extends object>(
  type: Type<T>,
  environment: Environment,
): T {
  const given = Object.entries(environment).filter(([, value]) => value);
  const settings = plainToInstance(type, Object.fromEntries(given));
  const faults = describeFaults(validateSync(settings, { whitelist: true }));
  if (faults.length)
    throw new OperatorError(`Bad setting: ${faults.join('; ')}`);
  return settings;
}

/** Lets a feature declare its own settings, which are checked at start. */
export const provideSettings = <T extends object>(
  type: Type<T>,
): FactoryProvider<T> => ({
  provide: type,
  inject: [ENVIRONMENT],
  useFactory: (environment: Environment) => readSettings(type, environment),
});
