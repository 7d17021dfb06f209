import { DIFFICULTIES, ROAD_TYPES } from '@scenic/core/routing/options';
import { useQuery } from '@tanstack/react-query';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { queries } from '../api/client';
import { useCountryOptions } from '../i18n/countryOptions';
import { Button, ButtonRow } from '../ui/Button';
import { Chip, ChipGroup, ChipRow } from '../ui/Chip';
import { FailureNotice } from '../ui/Notice';
import type { Option } from '../ui/option';
import { Sheet } from '../ui/Sheet';
import { ListSkeleton } from '../ui/Skeleton';
import type { RouteFilters } from './filters';
import { NearMeChip } from './NearMeChip';

interface FilterChipsProps {
  filters: RouteFilters;
  onChange: (changes: Partial<RouteFilters>) => void;
}

export function FilterChips({ filters, onChange }: FilterChipsProps): ReactNode {
  const { t } = useTranslation();
  const countries = useQuery(queries.routes.countries.queryOptions());
  const countryOptions = useCountryOptions(countries.data?.countries);

  return (
    <ChipRow>
      {filters.area && <Chip selected icon={X} label={t('discover.inView')} onPress={() => onChange({ area: null })} />}
      <FilterChip
        title={t('discover.country')}
        options={countryOptions}
        values={filters.country}
        onChange={(country) => onChange({ country })}
      >
        {!countries.data &&
          (countries.error ? (
            <FailureNotice error={countries.error} onRetry={countries.refetch} />
          ) : (
            <ListSkeleton rows={2} />
          ))}
      </FilterChip>
      <FilterChip
        title={t('discover.difficulty')}
        options={DIFFICULTIES.map((value) => ({ value, label: t(`common.difficulty.${value}`) }))}
        values={filters.difficulty}
        onChange={(difficulty) => onChange({ difficulty })}
      />
      <FilterChip
        title={t('discover.roadType')}
        options={ROAD_TYPES.map((value) => ({ value, label: t(`common.roadType.${value}`) }))}
        values={filters.roadType}
        onChange={(roadType) => onChange({ roadType })}
      />
      <NearMeChip near={filters.near} onChange={(near) => onChange({ near })} />
    </ChipRow>
  );
}

interface FilterChipProps<Value> {
  title: string;
  options: Option<Value>[];
  values: Value[];
  onChange: (values: Value[]) => void;
  /** Shown in the sheet while the options are missing. */
  children?: ReactNode;
}

function FilterChip<Value extends string>({ title, children, ...group }: FilterChipProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  const [first, ...more] = group.options.filter(({ value }) => group.values.includes(value));
  const summary = more.length > 0 ? `${first.label} +${more.length}` : first?.label;
  return (
    <>
      <Chip opens label={summary ?? title} selected={first !== undefined} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet
          title={title}
          onClose={close}
          footer={
            <ButtonRow>
              <Button label={t('common.clear')} disabled={!first} onPress={() => group.onChange([])} />
              <Button kind="primary" label={t('discover.showRoutes')} onPress={close} fill />
            </ButtonRow>
          }
        >
          {children || <ChipGroup {...group} />}
        </Sheet>
      )}
    </>
  );
}
