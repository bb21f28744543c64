import * as v from 'valibot';

export const SIGN_IN_CODE_LENGTH = 6;

const MAX_EMAIL_LENGTH = 254;
const OPTIONAL_INVITE_CODE_PATTERN = /^([A-Z0-9]{8})?$/;

const inviteCodeSchema = v.pipe(
  v.string(),
  v.transform((text) => text.replace(/[\s-]/g, '').toUpperCase()),
  v.regex(OPTIONAL_INVITE_CODE_PATTERN, 'auth.invite.invalid'),
);

export const inviteFormSchema = v.object({ inviteCode: inviteCodeSchema });

export const welcomeFormSchema = v.object({
  email: v.pipe(
    v.string(),
    v.trim(),
    v.toLowerCase(),
    v.nonEmpty('auth.welcome.emailRequired'),
    v.maxLength(MAX_EMAIL_LENGTH, 'auth.welcome.emailInvalid'),
    v.rfcEmail('auth.welcome.emailInvalid'),
    v.regex(/@.+\./, 'auth.welcome.emailInvalid'),
  ),
  inviteCode: inviteCodeSchema,
});

/** Returns the digits of typed or pasted text, up to the length of a sign-in code. */
export function normalizeSignInCode(text) {
  return text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
