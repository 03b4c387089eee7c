import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createFormatters, type Formatters } from './formatters';
import { createI18n } from './i18n';

const i18n = createI18n();
const FormattersContext = createContext<Formatters | null>(null);

export function I18nProvider({ languageTag, children }: { languageTag: string; children: ReactNode }) {
  const formatters = useMemo(() => createFormatters(i18n.t, languageTag), [languageTag]);
  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  );
}

export function useFormatters(): Formatters {
  const formatters = useContext(FormattersContext);
  if (!formatters) throw new Error('useFormatters requires an I18nProvider ancestor');
  return formatters;
}
