import { useRuntime } from '../context/RuntimeContext';
import { createDateFormatter } from '../locales/dateFormatter';
import { getOrInsert } from '../utils/collections';

const formatterByLocale = new WeakMap();

export const useDateFormatter = () => {
  const { locale } = useRuntime();
  return getOrInsert(formatterByLocale, locale, () =>
    createDateFormatter(locale),
  );
};
