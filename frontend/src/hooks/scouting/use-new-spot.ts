import {
  addSpotEdit,
  coursesOn,
  type Day,
  type LatLng,
  type Plan,
  pointAtKm,
} from '@event-photo-sales/contract';
import { useEffect, useRef, useState } from 'react';
import { useT } from '@/i18n/locale';
import { reportError } from '@/services/error-reporter';
import { locationSource } from '@/services/scouting/location-source';
import { newId } from '@/utils/new-id';
import { useDemoRefusal, useEditPlan } from './scouting-queries';
import { useFormat } from '@/hooks/use-format';

/** In place of a course's id: the spot is where the phone is. No id holds a space. */
export const WHERE_I_AM = 'where I am';

export interface SpotDraft {
  day: Day;
  assigneeId: string;
  /** Set when it was picked on the map. */
  point?: LatLng;
}

type Faults = { name?: string; place?: string };

export function useNewSpot(plan: Plan, draft: SpotDraft) {
  const t = useT();
  const format = useFormat();
  const edit = useEditPlan(plan.eventId);
  const refuseDemo = useDemoRefusal();
  const courses = coursesOn(plan.courses, draft.day, plan.timeZone);
  const [id] = useState(newId);
  const [fields, setFields] = useState({ name: '', km: '', place: WHERE_I_AM });
  const [faults, setFaults] = useState<Faults>({});
  const [saving, setSaving] = useState(false);
  // Finding the phone's position can outlast the form.
  const cancelled = useRef(false);
  useEffect(() => {
    cancelled.current = false;
    return () => void (cancelled.current = true);
  }, []);
  const course = courses.find((each) => each.id === fields.place);

  /** A point, or the reason why there is none. */
  async function locate(): Promise<LatLng | string> {
    if (draft.point) return draft.point;
    if (!course)
      return locationSource.here().catch((error) => {
        reportError(error, 'Finding the position', { expected: true });
        return t('scouting.add.noPosition');
      });
    // A French keypad has a comma. The length may be typed as it is shown, rounded.
    const km = Number(fields.km.trim().replace(',', '.') || NaN);
    return km >= 0 && km <= course.lengthKm + 0.05
      ? pointAtKm(course, km)
      : t('scouting.add.badKm', { km: format.count(course.lengthKm) });
  }

  async function store(): Promise<boolean> {
    const name = fields.name.trim();
    const point = name ? await locate() : undefined;
    setFaults({
      name: name ? undefined : t('scouting.add.noName'),
      place: typeof point === 'string' ? point : undefined,
    });
    if (!Array.isArray(point) || cancelled.current) return false;
    const [lat, lng] = point;
    const { day, assigneeId } = draft;
    return edit(addSpotEdit(plan, { id, name, lat, lng, day, assigneeId }));
  }

  return {
    fields,
    faults,
    saving,
    courses,
    course,
    set(changed: Partial<typeof fields>) {
      setFields({ ...fields, ...changed });
      setFaults({});
    },
    /** Resolves to whether the form is done with. */
    async save(): Promise<boolean> {
      if (saving) return false;
      if (refuseDemo()) return true;
      setSaving(true);
      return store().finally(() => setSaving(false));
    },
  };
}
