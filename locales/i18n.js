import { createInstance } from 'i18next';
import account from './en/account.json';
import automations from './en/automations.json';
import challenges from './en/challenges.json';
import common from './en/common.json';
import day from './en/day.json';
import detail from './en/detail.json';
import habit from './en/habit.json';
import importReport from './en/importReport.json';
import settings from './en/settings.json';
import templates from './en/templates.json';

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  fallbackLng: false,
  initAsync: false,
  // Strings are drawn as text, never as markup.
  interpolation: { escapeValue: false },
  resources: {
    en: {
      translation: {
        account,
        automations,
        challenges,
        common,
        day,
        detail,
        habit,
        importReport,
        settings,
        templates,
      },
    },
  },
});
