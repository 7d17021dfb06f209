import { VENUE_KINDS } from '@scenic/core/places/place';
import { useMutation, useQuery } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { queries } from '../api/client';
import { locate } from '../device/location';
import { LocationNotice } from '../device/LocationNotice';
import { useCountryOptions } from '../i18n/countryOptions';
import { useFormat } from '../i18n/i18n';
import { Chip, ChipRow } from '../ui/Chip';
import { ChoiceSheet } from '../ui/Select';
import { Sheet } from '../ui/Sheet';
import type { VenueFilters } from './useVenues';
import { venueIcon } from './venueText';

interface VenueChipsProps {
  filters: VenueFilters;
  onChange: (changes: VenueFilters) => void;
}

export function VenueChips({ filters, onChange }: VenueChipsProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [isChoosingCountry, setChoosingCountry] = useState(false);
  const { data } = useQuery(queries.venues.countries.queryOptions());
  const countries = useCountryOptions(data?.countries);
  const locating = useMutation({ mutationFn: locate, onSuccess: ({ position }) => onChange({ near: position }) });

  return (
    <ChipRow>
      <Chip
        opens
        label={filters.country ? format.country(filters.country) : t('pitstops.country')}
        selected={filters.country !== undefined}
        onPress={() => setChoosingCountry(true)}
      />
      <Chip
        icon={LocateFixed}
        label={t('pitstops.nearMe')}
        selected={filters.near !== undefined || locating.isPending}
        onPress={() => (filters.near ? onChange({ near: undefined }) : locating.mutate())}
      />
      {VENUE_KINDS.map((kind) => (
        <Chip
          key={kind}
          icon={venueIcon(kind)}
          label={t(`pitstops.kinds.${kind}`)}
          selected={filters.kind === kind}
          onPress={() => onChange({ kind: filters.kind === kind ? undefined : kind })}
        />
      ))}
      {isChoosingCountry && (
        <ChoiceSheet
          label={t('pitstops.country')}
          options={[{ value: '', label: t('pitstops.allCountries') }, ...countries]}
          value={filters.country ?? ''}
          onChange={(country) => onChange({ country: country || undefined })}
          onClose={() => setChoosingCountry(false)}
        />
      )}
      {locating.data?.problem && (
        <Sheet title={t('pitstops.nearMe')} onClose={locating.reset}>
          <LocationNotice problem={locating.data.problem} onRetry={() => locating.mutate()} />
        </Sheet>
      )}
    </ChipRow>
  );
}
