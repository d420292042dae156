import type { LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { reportFix } from './location-sharing';
import { LOCATION_TASK, toFix } from './location-source';

defineTask<{ locations?: LocationObject[] } | null>(
  LOCATION_TASK,
  async ({ data }) => {
    const latest = data?.locations?.at(-1);
    if (latest) await reportFix(toFix(latest));
  },
);
