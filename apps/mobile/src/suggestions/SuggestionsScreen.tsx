import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../account/accountStore';
import { GuestInvitation } from '../account/GuestInvitation';
import { queries } from '../api/client';
import { locate } from '../device/location';
import { LocationNotice } from '../device/LocationNotice';
import { THUMBNAIL_SIZE } from '../discover/RouteCard';
import { useCountryOptions } from '../i18n/countryOptions';
import { Screen } from '../ui/Screen';
import { Select } from '../ui/Select';
import { ListSkeleton } from '../ui/Skeleton';
import { SuggestionList } from './SuggestionList';

const NOT_PICKED = '';

/** A kilometre is near enough to suggest a drive, and tells the server no more than it needs. */
const roughly = (degrees: number): number => Math.round(degrees * 100) / 100;

export function SuggestionsScreen(): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const [country, setCountry] = useState(NOT_PICKED);
  const { data: located, refetch: locateAgain } = useQuery({ queryKey: ['located'], queryFn: locate, gcTime: 0 });
  const countries = useCountryOptions(useQuery(queries.routes.countries.queryOptions()).data?.countries);

  const position = located?.position;
  const where = country ? { country } : position && { lat: roughly(position.lat), lng: roughly(position.lng) };
  return (
    <Screen title={t('suggestions.title')}>
      {located?.problem && !country && <LocationNotice problem={located.problem} onRetry={locateAgain} />}
      <Select
        label={t(located?.problem && !country ? 'suggestions.orPick' : 'suggestions.where')}
        options={[
          { value: NOT_PICKED, label: t(located?.problem ? 'suggestions.pick' : 'suggestions.nearMe') },
          ...countries,
        ]}
        value={country}
        onChange={setCountry}
      />
      {where ? <SuggestionList where={where} /> : !located && <ListSkeleton pictureSize={THUMBNAIL_SIZE} />}
      {!profile && <GuestInvitation />}
    </Screen>
  );
}
