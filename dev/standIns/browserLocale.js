export const browserLocale = {
  region: navigator.language.match(/-([A-Z]{2})\b/)?.[1],
  uses24HourClock: () =>
    !new Intl.DateTimeFormat([], { hour: 'numeric' }).resolvedOptions().hour12,
};
