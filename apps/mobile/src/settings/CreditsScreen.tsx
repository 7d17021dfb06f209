import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

const SOURCES = [
  { part: 'roads', name: 'OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  { part: 'heights', name: 'NASA SRTM', url: 'https://www.earthdata.nasa.gov/data/instruments/srtm' },
  { part: 'outlines', name: 'Natural Earth', url: 'https://www.naturalearthdata.com/about/terms-of-use/' },
  { part: 'renderer', name: 'MapLibre', url: 'https://maplibre.org/' },
  { part: 'type', name: 'Source Serif 4', url: 'https://github.com/adobe-fonts/source-serif' },
  { part: 'icons', name: 'Lucide', url: 'https://lucide.dev/license' },
] as const;

export function CreditsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.credits.title')}>
      <View>
        {SOURCES.map(({ part, name, url }) => (
          <ListRow
            key={part}
            title={name}
            subtitle={t(`settings.credits.${part}`)}
            icon={ExternalLink}
            onPress={() => void Linking.openURL(url)}
          />
        ))}
      </View>
      <Text variant="small" color="inkSoft">
        {t('settings.credits.ownWork')}
      </Text>
    </Screen>
  );
}
