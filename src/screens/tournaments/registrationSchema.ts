import i18next from 'i18next';
import {parsePhoneNumberFromString} from 'libphonenumber-js/min';
import {z} from 'zod';

import type {RegistrationValues, TournamentRole} from '../../utils/tournament';
import {
  buildRequiredTextSchema,
  buildTextSchema,
  MAX_NAME_LENGTH,
} from '../../utils/validation/fields';

const {t} = i18next;

const MAX_PHONE_LENGTH = 64;

/** Gives the E.164 form. Whether the number can receive an SMS is the server's decision. */
const phoneSchema = buildRequiredTextSchema(MAX_PHONE_LENGTH)
  .transform(text => {
    const phone = parsePhoneNumberFromString(text, {defaultCountry: 'KW', extract: false});
    return phone?.isPossible() ? String(phone.number) : '';
  })
  .refine(phone => phone !== '', {error: () => t('refusals.invalid_phone')});

export const memberSchema = z.object({
  name: buildRequiredTextSchema(MAX_NAME_LENGTH),
  phone: phoneSchema,
});

/** Validates only the fields of `role`. The others keep their input for a change of role. */
export function buildRegistrationSchema(
  role: TournamentRole,
  teamMin: number,
): z.ZodType<RegistrationValues, RegistrationValues> {
  return z.object({
    teamName: role === 'team' ? buildRequiredTextSchema(MAX_NAME_LENGTH) : z.string(),
    members: z.array(memberSchema).superRefine((members, context) => {
      // `members` leaves out the captain, whom `teamMin` counts.
      const missingCount = teamMin - (members.length + 1);
      if (role === 'team' && missingCount > 0) {
        context.addIssue(t('refusals.team_too_small', {count: missingCount}));
      }
    }),
    positionNote: role === 'player' ? buildTextSchema(MAX_NAME_LENGTH) : z.string(),
  });
}
