import { valibotResolver } from '@hookform/resolvers/valibot';
import { COUNTRY_CODES } from '@scenic/core/geo/countries';
import { DISPLAY_NAME_LENGTH, IdentitySchema } from '@scenic/core/profile/profile';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { queries } from '../api/client';
import { useCountryOptions } from '../i18n/countryOptions';
import { Select } from '../ui/Select';
import { TextField } from '../ui/TextField';
import { useProfile } from './accountStore';
import { changeProfile } from './profileSync';

const NameFormSchema = v.pick(IdentitySchema, ['displayName']);
type NameForm = v.InferInput<typeof NameFormSchema>;

const NONE = '';

export const useNameForm = (displayName: string) =>
  useForm({ resolver: valibotResolver(NameFormSchema), mode: 'onTouched', defaultValues: { displayName } });

export function NameField({ control }: { control: Control<NameForm> }): ReactNode {
  const { t } = useTranslation();

  function applyAsTyped(displayName: string) {
    const typed = v.safeParse(NameFormSchema, { displayName });
    if (typed.success) changeProfile(typed.output);
  }

  return (
    <TextField
      control={control}
      name="displayName"
      label={t('account.name.label')}
      hint={t('account.name.hint')}
      errorText={t('common.lengthError', DISPLAY_NAME_LENGTH)}
      autoComplete="nickname"
      onChangeText={applyAsTyped}
    />
  );
}

export function HomeFields(): ReactNode {
  const { t } = useTranslation();
  const { country, region } = useProfile() ?? {};
  const countries = useCountryOptions(COUNTRY_CODES);
  const { data } = useQuery(
    queries.profile.regions.queryOptions({
      input: { country: country ?? NONE },
      enabled: !!country,
      staleTime: Infinity,
    }),
  );
  const regions = (data?.regions ?? []).map(({ code, name }) => ({ value: code, label: name }));
  const notGiven = { value: NONE, label: t('account.notGiven') };
  return (
    <>
      <Select
        label={t('account.country')}
        options={[notGiven, ...countries]}
        value={country ?? NONE}
        onChange={(chosen) => chosen !== country && changeProfile({ country: chosen || null, region: null })}
      />
      {regions.length > 0 && (
        <Select
          label={t('account.region')}
          options={[notGiven, ...regions]}
          value={region ?? NONE}
          onChange={(chosen) => changeProfile({ region: chosen || null })}
        />
      )}
    </>
  );
}
