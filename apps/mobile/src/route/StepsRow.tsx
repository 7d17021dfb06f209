import type { Step } from '@scenic/core/routing/directions';
import { wordSteps } from '@scenic/navigation';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../i18n/i18n';
import { useSettings } from '../settings/settingsStore';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

/** Opens the road book: every instruction, with its distance from the start. */
export function StepsRow({ steps }: { steps: Step[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useSettings((settings) => settings.language);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ListRow opens icon={ListOrdered} title={t('route.steps')} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={t('route.steps')} onClose={() => setOpen(false)}>
          <View>
            {wordSteps(steps, language).map((sentence, i) => (
              <ListRow key={i} title={sentence} value={format.distance(steps[i].atM)} />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
