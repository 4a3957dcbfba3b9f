import * as v from 'valibot';
import { IdSchema } from '../records/fields';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;
const NOT_AN_EMAIL = 'Enter an email address, such as name@example.com.';

const EmailSchema = v.pipe(
  v.string(NOT_AN_EMAIL),
  v.trim(),
  v.toLowerCase(),
  v.maxLength(254, NOT_AN_EMAIL),
  v.rfcEmail(NOT_AN_EMAIL),
);

const PasswordSchema = v.pipe(
  v.string('Enter your password.'),
  v.maxLength(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`),
);

export const SignInSchema = v.object({
  email: EmailSchema,
  password: v.pipe(PasswordSchema, v.nonEmpty('Enter your password.')),
});

export const SignUpSchema = v.object({
  email: EmailSchema,
  password: v.pipe(
    PasswordSchema,
    v.minLength(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`),
  ),
});
export type Credentials = v.InferOutput<typeof SignUpSchema>;

const TokenSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(4096));

/** The body of `/api/auth/refresh` and `/api/auth/sign-out`. */
export const RefreshRequestSchema = v.object({ refreshToken: TokenSchema });

/** The app hands this nonce to Apple unchanged, and Apple puts it into the identity token. */
export const AppleNonceReplySchema = v.object({ nonce: v.string() });

export const AppleSignInSchema = v.object({ identityToken: TokenSchema });

export const AuthMethodsReplySchema = v.object({ apple: v.boolean() });

export const SessionReplySchema = v.object({
  accessToken: v.string(),
  refreshToken: v.string(),
  /** An account made with Apple has no email. */
  user: v.object({ id: IdSchema, email: v.nullable(v.string()) }),
});
export type SessionReply = v.InferOutput<typeof SessionReplySchema>;
