import { useQuery } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { queries } from '../api/client';
import { space } from '../theme/tokens';
import { ListRow } from '../ui/ListRow';
import { FailureNotice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { ListSkeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';

const PARTS = ['road', 'conduct', 'content', 'data'] as const;

export function TermsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('moderation.terms.title')}>
      {PARTS.map((part) => (
        <Section key={part} title={t(`moderation.terms.${part}.title`)} gap={space.sm}>
          <Text selectable>{t(`moderation.terms.${part}.text`)}</Text>
        </Section>
      ))}
      <Section title={t('moderation.contact.title')} gap={space.sm}>
        <Contact />
      </Section>
    </Screen>
  );
}

function Contact() {
  const { t } = useTranslation();
  const { data, error, refetch } = useQuery(queries.moderation.operator.queryOptions());
  if (!data) return error ? <FailureNotice error={error} onRetry={refetch} /> : <ListSkeleton rows={1} />;
  const { name, email } = data;
  return (
    <>
      {name !== null && <Text>{t('moderation.contact.runBy', { name })}</Text>}
      {email === null ? (
        <Text color="inkSoft">{t('moderation.contact.none')}</Text>
      ) : (
        <ListRow icon={Mail} title={email} onPress={() => void Linking.openURL(`mailto:${email}`)} />
      )}
    </>
  );
}
