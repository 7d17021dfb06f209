import type { Profile } from '@scenic/core/profile/profile';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toastFailure } from '../api/toastFailure';
import { space } from '../theme/tokens';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { ListRow, SwitchRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { HomeFields, NameField, useNameForm } from './IdentityFields';
import { changeProfile } from './profileSync';
import { deleteAccount, signOut } from './session';

export function IdentitySettings({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const { control } = useNameForm(profile.displayName);
  return (
    <Section title={t('account.onboarding.you.title')} gap={space.lg}>
      <NameField control={control} />
      <HomeFields />
    </Section>
  );
}

export function AccountSettings({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isAsking, setAsking] = useState(false);
  const leave = useMutation({
    mutationFn: async (how: () => Promise<void>) => {
      await how();
      navigation.reset({ routes: [{ name: 'Tabs' }] });
    },
    onError: toastFailure,
  });
  return (
    <Section title={t('account.section')}>
      <SwitchRow
        title={t('account.liveLocation.title')}
        subtitle={t('account.liveLocation.hint')}
        value={profile.shareLiveLocation}
        onChange={(shareLiveLocation) => changeProfile({ shareLiveLocation })}
      />
      <SwitchRow
        title={t('compete.board.setting')}
        subtitle={t('compete.board.settingHint')}
        value={profile.onLeaderboards}
        onChange={(onLeaderboards) => changeProfile({ onLeaderboards })}
      />
      <ListRow
        icon={LogOut}
        title={t('account.signOut')}
        subtitle={profile.email}
        onPress={() => leave.mutate(signOut)}
      />
      <ListRow icon={Trash2} iconColor="accent" title={t('account.delete.row')} onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmDialog
          title={t('account.delete.title')}
          text={t('account.delete.text')}
          action={t('account.delete.confirm')}
          onCancel={() => setAsking(false)}
          onConfirm={() => {
            setAsking(false);
            leave.mutate(deleteAccount);
          }}
        />
      )}
    </Section>
  );
}
