import { type Opinions, TAG_LENGTH, TagSchema } from '@scenic/core/opinions/contract';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { whenSignedIn } from '../account/welcomeFlow';
import { api, queries } from '../api/client';
import { useChange } from '../api/useChange';
import { space } from '../theme/tokens';
import { Chip } from '../ui/Chip';
import { PromptSheet } from '../ui/PromptSheet';
import { ReportTags } from './ReportTags';

/** A tap on a tag seconds it, or takes the driver's own back. */
export function Tags({ id, opinions: { tags, othersTags } }: { id: string; opinions: Opinions }): ReactNode {
  const { t } = useTranslation();
  const [isAdding, setAdding] = useState(false);
  const outdates = [queries.opinions.key()];
  const add = useChange({
    send: (tag: string) => api.opinions.addTag({ id, tag }),
    outdates,
    showsFailure: true,
    onDone: () => setAdding(false),
  });
  const toggle = useChange({
    send: ({ tag, isMine }: (typeof tags)[number]) => api.opinions[isMine ? 'removeTag' : 'addTag']({ id, tag }),
    outdates,
  });
  return (
    <View style={styles.tags}>
      {tags.map((given) => (
        <Chip
          key={given.tag}
          label={given.count > 1 ? `${given.tag} · ${given.count}` : given.tag}
          selected={given.isMine}
          onPress={() => whenSignedIn(() => toggle.mutate(given))}
        />
      ))}
      <Chip acts icon={Plus} label={t('opinions.addTag')} onPress={() => whenSignedIn(() => setAdding(true))} />
      <ReportTags tags={othersTags} />
      {isAdding && (
        <PromptSheet
          title={t('opinions.addTag')}
          label={t('opinions.tag')}
          hint={t('opinions.tagHint')}
          schema={TagSchema}
          length={TAG_LENGTH}
          action={t('opinions.addTag')}
          change={add}
          onClose={() => setAdding(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm } });
