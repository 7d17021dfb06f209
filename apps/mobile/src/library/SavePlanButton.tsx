import { useNavigation } from '@react-navigation/native';
import type { Directions } from '@scenic/core/routing/directions';
import { randomUUID } from 'expo-crypto';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { whenSignedIn } from '../account/welcomeFlow';
import { api } from '../api/client';
import { useChange } from '../api/useChange';
import { IconButton } from '../ui/IconButton';
import { toast } from '../ui/toast';
import { NameSheet } from './NameSheet';
import { LIBRARY } from './useTies';

interface Plan {
  name: string;
  directions: Directions;
}

/** Saves a line that is not a route yet, from the Planner or a file. */
export function SavePlanButton(plan: Plan): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Frozen at the tap: signing in can change the driver's settings, and with them the plan.
  const [draft, setDraft] = useState<Plan & { id: string }>();
  const save = useChange({
    send: (name: string) => api.library.create({ ...draft!, name }),
    outdates: LIBRARY,
    showsFailure: true,
    onDone({ id }) {
      setDraft(undefined);
      toast(t('library.saved'), { label: t('library.open'), onPress: () => navigation.navigate('Route', { id }) });
    },
  });

  function begin() {
    save.reset();
    whenSignedIn(() => setDraft({ ...plan, id: randomUUID() }));
  }

  return (
    <>
      <IconButton kind="floating" icon={Bookmark} label={t('common.save')} onPress={begin} />
      {draft && (
        <NameSheet
          title={t('library.saveTitle')}
          hint={t('library.saveHint')}
          initial={draft.name}
          action={t('common.save')}
          change={save}
          onClose={() => setDraft(undefined)}
        />
      )}
    </>
  );
}
