import { useNavigation } from '@react-navigation/native';
import { INVITE_CODE_LENGTH, readInviteCode } from '@scenic/core/clubs/inviteCode';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { failureOf } from '../api/failure';
import { Button } from '../ui/Button';
import { FailureBanner } from '../ui/FailureBanner';
import { Field } from '../ui/Field';
import { Input } from '../ui/Input';
import { Sheet } from '../ui/Sheet';
import { useJoin } from './useJoin';

export function JoinSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [typed, setTyped] = useState('');
  const [isIncomplete, setIncomplete] = useState(false);
  const join = useJoin((clubId) => {
    onClose();
    navigation.navigate('Club', { clubId });
  });
  const isUnknown = join.isError && failureOf(join.error) === 'NOT_FOUND';
  const error = isIncomplete ? t('clubs.join.incomplete') : isUnknown ? t('clubs.join.unknown.text') : undefined;

  function submit() {
    const code = readInviteCode(typed);
    setIncomplete(code.length !== INVITE_CODE_LENGTH);
    if (code.length === INVITE_CODE_LENGTH) join.mutate(code);
  }

  const label = t('clubs.invite.code');
  return (
    <Sheet
      title={t('clubs.join.open')}
      onClose={onClose}
      footer={<Button kind="primary" label={t('clubs.join.action')} busy={join.isPending} onPress={submit} />}
    >
      <Field label={label} hint={t('clubs.join.hint')} error={error}>
        <Input
          autoFocus
          autoCapitalize="characters"
          autoCorrect={false}
          label={label}
          invalid={error !== undefined}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={submit}
        />
      </Field>
      {!isUnknown && <FailureBanner error={join.error} />}
    </Sheet>
  );
}
