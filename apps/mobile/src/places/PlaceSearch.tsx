import type { LatLng } from '@scenic/core/geo/latLng';
import { distanceM } from '@scenic/core/geo/measure';
import { MAX_SEARCH_CHARS } from '@scenic/core/places/contract';
import type { FoundPlace, PlaceKind } from '@scenic/core/places/place';
import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { locate } from '../device/location';
import { LocationNotice } from '../device/LocationNotice';
import { useFormat } from '../i18n/i18n';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { FailureNotice, Notice } from '../ui/Notice';
import { SearchField } from '../ui/SearchField';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { ListSkeleton } from '../ui/Skeleton';
import { joinFacts, KIND_ICONS } from './kinds';
import type { NamedPoint } from './namedPoint';
import { nameOfPoint } from './nameOfPoint';
import { forgetRecentPlaces, rememberPlace, useRecentPlaces } from './recentPlaces';
import { isSearchable, usePlaceSearch } from './usePlaceSearch';

/** These are beside their town, and not in it. */
const LIES_APART: PlaceKind[] = ['town', 'village', 'hamlet', 'pass', 'peak'];

export interface PlaceSearchProps {
  title: string;
  /** Results near this come first. */
  near?: LatLng;
  onPick: (point: NamedPoint) => void;
  onPickOnMap?: () => void;
  onClose: () => void;
}

/** A modal search for one point, open for as long as it is rendered. */
export function PlaceSearch({ title, near, onPick, onPickOnMap, onClose }: PlaceSearchProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [text, setText] = useState('');
  const { query, isBehind, fetchBest } = usePlaceSearch(text, near);
  const recent = useRecentPlaces(({ places }) => places);
  const submit = useMutation({ mutationFn: fetchBest });

  function pick(place: FoundPlace) {
    const { name, kind, town, lat, lng } = place;
    rememberPlace(place);
    onPick({ lat, lng, name: town && (kind === 'street' || kind === 'address') ? `${name}, ${town}` : name });
  }

  const rowOf = (place: FoundPlace) => (
    <ListRow
      key={place.placeId}
      icon={KIND_ICONS[place.kind]}
      title={place.name}
      subtitle={joinFacts(
        t(`places.kind.${place.kind}`),
        place.town && (LIES_APART.includes(place.kind) ? t('places.search.near', { town: place.town }) : place.town),
      )}
      value={near && format.distance(distanceM(near, place))}
      onPress={() => pick(place)}
    />
  );
  const results = query.data?.results ?? [];

  return (
    <Sheet
      tall
      title={title}
      onClose={onClose}
      header={
        <SearchField
          autoFocus
          label={t('places.search.field')}
          maxLength={MAX_SEARCH_CHARS}
          value={text}
          onChangeText={setText}
          onSubmitEditing={() =>
            isSearchable(text) && submit.mutate(undefined, { onSuccess: (best) => best && pick(best) })
          }
        />
      }
    >
      {!isSearchable(text) ? (
        <>
          <View>
            <MyLocationRow onPick={onPick} />
            {onPickOnMap && <ListRow icon={MapIcon} title={t('places.search.onMap')} onPress={onPickOnMap} />}
          </View>
          {recent.length > 0 && (
            <Section title={t('places.search.recent')}>
              {recent.map(rowOf)}
              <Button kind="link" label={t('places.search.clearRecent')} onPress={forgetRecentPlaces} />
            </Section>
          )}
        </>
      ) : query.error ? (
        <FailureNotice error={query.error} onRetry={query.refetch} />
      ) : results.length > 0 ? (
        <View aria-busy={isBehind}>{results.map(rowOf)}</View>
      ) : isBehind || !query.data ? (
        <ListSkeleton />
      ) : (
        <Notice
          icon={SearchX}
          title={t('places.search.none', { text: text.trim() })}
          text={t('places.search.noneHint')}
          action={onPickOnMap && { label: t('places.search.onMap'), onPress: onPickOnMap }}
        />
      )}
    </Sheet>
  );
}

function MyLocationRow({ onPick }: Pick<PlaceSearchProps, 'onPick'>) {
  const { t } = useTranslation();
  const locating = useMutation({
    async mutationFn() {
      const { position, problem } = await locate();
      // A plan outlives the moment, so the point is named for where it is, and not "My location".
      const name = position && ((await nameOfPoint(position)) ?? t('places.search.myLocation'));
      return { problem, point: position && name ? { lat: position.lat, lng: position.lng, name } : undefined };
    },
  });
  const start = () => locating.mutate(undefined, { onSuccess: ({ point }) => point && onPick(point) });
  return (
    <>
      <ListRow
        icon={LocateFixed}
        iconColor="water"
        title={t('places.search.myLocation')}
        subtitle={locating.isPending ? t('places.search.locating') : undefined}
        onPress={start}
      />
      {locating.data?.problem && <LocationNotice problem={locating.data.problem} onRetry={start} />}
    </>
  );
}
