import type { LatLng } from '@scenic/core/geo/latLng';
import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { locate } from '../device/location';
import { LocationNotice } from '../device/LocationNotice';
import { Chip } from '../ui/Chip';
import { Sheet } from '../ui/Sheet';

export function NearMeChip({
  near,
  onChange,
}: {
  near: LatLng | null;
  onChange: (near: LatLng | null) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { mutate, reset, data, isPending } = useMutation({
    mutationFn: locate,
    onSuccess: ({ position }) => onChange(position ?? null),
  });
  return (
    <>
      <Chip
        icon={LocateFixed}
        label={t(isPending ? 'discover.locating' : 'discover.nearMe')}
        selected={near !== null}
        onPress={near ? () => onChange(null) : mutate}
      />
      {data?.problem && (
        <Sheet title={t('discover.nearMe')} onClose={reset}>
          <LocationNotice problem={data.problem} onRetry={mutate} />
        </Sheet>
      )}
    </>
  );
}
