import { type TestConfig, object, type InferType } from 'yup';

import { removeCheckMarks } from '../check-marks';
import { normalizeEmail } from '../email';
import { SIGN_IN_CODE_LENGTH, TEXT_LIMITS } from '../limits';
import { isBackupCode, isShortCode, normalizeSignInCode } from '../sign-in-code';
import { PUSH_PLATFORMS } from '../types/user';
import {
  isStoredText,
  createBooleanField,
  createEnumField,
  createNullableTextField,
  createStringField,
  createTextField,
} from './fields';

// Narrower than RFC 5321: `%`, `!` and quoting can make a relay deliver to another mailbox.
const EMAIL_PATTERN = /^(?=.{1,254}$)[\w'&=-]+(\.[\w'&=-]+)*@[a-z\d-]+(\.[a-z\d-]+)+$/;
const EMAIL_MESSAGE = 'Enter your full university e-mail address';
const CODE_MESSAGE = `Enter the ${SIGN_IN_CODE_LENGTH} digits or the backup code from the e-mail`;

export const codeRequestSchema = object({
  email: createStringField(normalizeEmail)
    .required(EMAIL_MESSAGE)
    .matches(EMAIL_PATTERN, EMAIL_MESSAGE),
});
export type CodeRequest = InferType<typeof codeRequestSchema>;

export const codeVerificationSchema = codeRequestSchema.shape({
  code: createStringField(normalizeSignInCode)
    .required(CODE_MESSAGE)
    .test('code', CODE_MESSAGE, (code) => isShortCode(code) || isBackupCode(code)),
});
export type CodeVerification = InferType<typeof codeVerificationSchema>;

const CHECK_MARK_TEST: TestConfig<string | null | undefined> = {
  name: 'check-mark',
  message: "Leave out the check mark. It's how verified accounts are shown.",
  test: (text, { path, options }) =>
    !text || removeCheckMarks(text) === text || isStoredText(text, path, options.context),
};

/** Body of `PUT /me` and schema of the profile form. An absent field stays unchanged. */
export const profileUpdateSchema = object({
  displayName: createTextField(TEXT_LIMITS.displayName).test(CHECK_MARK_TEST),
  faculty: createNullableTextField(TEXT_LIMITS.faculty).test(CHECK_MARK_TEST),
  notifyEvents: createBooleanField(),
  /** Changes nothing if profile setup is already complete, as it may be on another device. */
  isInitialSetup: createBooleanField(),
});
export type ProfileUpdate = InferType<typeof profileUpdateSchema>;

export const pushTokenSchema = object({
  token: createStringField()
    .required()
    .matches(/^[!-~]{1,1024}$/, '${path} must be 1 to 1024 printable ASCII characters'),
  platform: createEnumField(PUSH_PLATFORMS).required(),
  /** The device's IANA zone, in which a push gives an event's time. */
  timeZone: createStringField().max(64).nullable(),
});
export type PushTokenInput = InferType<typeof pushTokenSchema>;
