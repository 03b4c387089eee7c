// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { createInstance, type i18n as I18n } from 'i18next';
import { backup } from './en/backup';
import { common, errors, startup, tabs, validation } from './en/common';
import { compare } from './en/compare';
import { detail } from './en/detail';
import { gallery } from './en/gallery';
import { insights } from './en/insights';
import { legal } from './en/legal';
import { paints } from './en/paints';
import { paywall } from './en/paywall';
import { recipe } from './en/recipe';
import { repeat } from './en/repeat';
import { restore } from './en/restore';
import { sale } from './en/sale';
import { settings } from './en/settings';
import { share } from './en/share';
import { surface } from './en/surface';
import { tags } from './en/tags';
import { techniques } from './en/techniques';
import { terms } from './en/terms';
import { wizard } from './en/wizard';

const translation = {
  backup,
  common,
  compare,
  detail,
  errors,
  gallery,
  insights,
  legal,
  paints,
  paywall,
  recipe,
  repeat,
  restore,
  sale,
  settings,
  share,
  startup,
  surface,
  tabs,
  tags,
  techniques,
  terms,
  validation,
  wizard,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export function createI18n(): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: 'en',
    resources: { en: { translation } },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would corrupt them.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
