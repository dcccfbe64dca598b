import { createContext, useContext } from 'react';
import { useTranslation as useI18nextTranslation } from 'react-i18next';
import { i18n } from '../locales/i18n';

const TranslationContext = createContext(null);

/** Calls react-i18next's hook once for the app, since each call subscribes and copies the i18next instance. */
export const TranslationProvider = ({ children }) => {
  const translation = useI18nextTranslation('translation', { i18n });
  return (
    <TranslationContext value={translation}>{children}</TranslationContext>
  );
};

export const useTranslation = () => useContext(TranslationContext);
