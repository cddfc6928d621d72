import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from '@/locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React escapes what it shows.
  interpolation: { escapeValue: false },
});

/** The server and the shared rules speak English. A language translates them in its `messages` namespace. */
export function messageOf(error: unknown): string {
  const message = error instanceof Error ? error.message : String(error);
  const translated: unknown = i18next.getResource(i18next.language, 'messages', message, {
    keySeparator: false,
  });
  return typeof translated === 'string' ? translated : message;
}
