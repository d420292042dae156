import { type DynamicModule, Module } from '@nestjs/common';
import { Clock } from '../common/clock';
import {
  ENVIRONMENT,
  type Environment,
  provideSettings,
} from './read-settings';
import { Secrets } from './secrets';
import { Settings } from './settings';

@Module({})
export class SettingsModule {
  static from(environment: Environment, clock: Clock): DynamicModule {
    return {
      module: SettingsModule,
      global: true,
      providers: [
        { provide: ENVIRONMENT, useValue: environment },
        { provide: Clock, useValue: clock },
        provideSettings(Settings),
        Secrets,
      ],
      exports: [ENVIRONMENT, Clock, Settings, Secrets],
    };
  }
}
