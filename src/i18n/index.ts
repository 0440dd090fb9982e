// Hermes has no Intl.PluralRules, which i18next needs for `_one` and `_other` keys.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { activity } from './en/activity';
import { auth } from './en/auth';
import { author } from './en/author';
import { cancellation } from './en/cancellation';
import { common } from './en/common';
import { compose } from './en/compose';
import { errors } from './en/errors';
import { events } from './en/events';
import { feed } from './en/feed';
import { moderation } from './en/moderation';
import { notice } from './en/notice';
import { post } from './en/post';
import { profile } from './en/profile';
import { push } from './en/push';
import { verification } from './en/verification';

const translation = {
  activity,
  auth,
  author,
  cancellation,
  common,
  compose,
  errors,
  events,
  feed,
  moderation,
  notice,
  post,
  profile,
  push,
  verification,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

/** Components call `useTranslation()`; code outside React calls `i18n.t`. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would only corrupt them.
  interpolation: { escapeValue: false },
});
