import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from './i18n';

/** Countries to pick from, named and sorted in the driver's language. */
export function useCountryOptions(codes: readonly string[] | undefined): { value: string; label: string }[] {
  const { language } = useTranslation().i18n;
  const format = useFormat();
  return useMemo(
    () =>
      (codes ?? [])
        .map((value) => ({ value, label: format.country(value) }))
        .sort((a, b) => a.label.localeCompare(b.label, language)),
    [codes, format, language],
  );
}
