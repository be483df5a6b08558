import i18next from 'i18next';
import type {UseFormReturn} from 'react-hook-form';
import * as z from 'zod';

import {Weekday, type WeeklyRepeat} from '../../../services/generated/models';
import {buildIntegerSchema, priceSchema} from '../../../utils/validation/numbers';
import {isForTeamsOnly} from './sessionCounts';
import {MAX_CAPACITY, tournamentSchema} from './tournamentSchema';

const {t} = i18next;

const MAX_DURATION_MIN = 7 * 24 * 60;

const fieldsSchema = z.object({
  day: z.string(),
  time: z.string(),
  durationMin: buildIntegerSchema(1, MAX_DURATION_MIN),
  capacity: buildIntegerSchema(1, MAX_CAPACITY),
  priceFils: priceSchema,
  tournament: tournamentSchema.optional(),
  repeat: z
    .object({isEnabled: z.boolean(), weekdays: z.array(z.enum(Weekday)), until: z.string()})
    .refine(({isEnabled, weekdays}) => !isEnabled || weekdays.length > 0, {
      path: ['weekdays'],
      error: () => t('staff.repeat.weekdaysRequired'),
    }),
});

export type SessionFormValues = z.input<typeof fieldsSchema>;

/** Gives the minimum capacity to a tournament for teams only, whose capacity field can be empty. */
function fillUnusedCapacity(values: SessionFormValues): SessionFormValues {
  const {capacity, tournament} = values;
  return capacity === '' && tournament && isForTeamsOnly(tournament)
    ? {...values, capacity: '1'}
    : values;
}

export const sessionSchema = z.transform(fillUnusedCapacity).pipe(fieldsSchema);

export type SessionFormOutput = z.output<typeof sessionSchema>;
export type SessionForm = UseFormReturn<SessionFormValues, unknown, SessionFormOutput>;

export const NO_REPEAT: SessionFormValues['repeat'] = {isEnabled: false, weekdays: [], until: ''};

export function buildWeeklyRepeat({
  isEnabled,
  weekdays,
  until,
}: SessionFormValues['repeat']): WeeklyRepeat | null {
  return isEnabled ? {weekdays, until} : null;
}
