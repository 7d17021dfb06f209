import type { Poi } from '@scenic/core/places/place';
import Globe from 'lucide-react-native/icons/globe';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Phone from 'lucide-react-native/icons/phone';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { space } from '../theme/tokens';
import { Button, ButtonRow } from '../ui/Button';
import { type Figure, Figures } from '../ui/Figures';
import { type Glyph, Icon } from '../ui/Icon';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { joinFacts } from './kinds';
import { OpeningHours } from './OpeningHours';
import { OpenMark } from './OpenMark';

export interface PlaceSheetProps {
  place: Omit<Poi, 'placeId' | 'category'>;
  icon: Glyph;
  kind: string;
  figures: readonly Figure[];
  /** Says so where the map has no hours. Nobody expects any of a viewpoint. */
  expectsHours: boolean;
  /** Glove-sized and brief, for use while driving. */
  large?: boolean;
  onAddStop?: () => void;
  onClose: () => void;
  children?: ReactNode;
}

/** One place, with Call, Website and Add as stop. */
export function PlaceSheet({
  place,
  icon,
  kind,
  figures,
  expectsHours,
  large,
  onAddStop,
  onClose,
  children,
}: PlaceSheetProps): ReactNode {
  const { t } = useTranslation();
  const [unopened, setUnopened] = useState<string>();
  const { name, town, phone, website, openingHours, openNow } = place;
  const open = (url: string, what: string) => Linking.openURL(url).catch(() => setUnopened(what));

  const actions = (
    <>
      {unopened && <Text role="alert">{t('places.cannotOpen', { what: unopened })}</Text>}
      {(phone || website) && (
        <ButtonRow>
          {phone && (
            <Button
              fill
              large={large}
              icon={Phone}
              label={t('places.call')}
              onPress={() => open(`tel:${phone.replaceAll(' ', '')}`, phone)}
            />
          )}
          {website && (
            <Button
              fill
              large={large}
              icon={Globe}
              label={t('places.website')}
              onPress={() => open(website, website)}
            />
          )}
        </ButtonRow>
      )}
      {onAddStop && (
        <Button kind="primary" large={large} icon={MapPinPlus} label={t('places.addStop')} onPress={onAddStop} />
      )}
    </>
  );

  return (
    <Sheet title={name} large={large} onClose={onClose} footer={phone || website || onAddStop ? actions : undefined}>
      <View style={styles.kind}>
        <Icon icon={icon} color="inkSoft" />
        <Text color="inkSoft" style={styles.kindText}>
          {joinFacts(kind, town)}
        </Text>
        <OpenMark openNow={openNow} />
      </View>
      {figures.length > 0 && <Figures figures={figures} />}
      {children}
      {openingHours ? (
        <OpeningHours place={place} hours={openingHours} todayOnly={large} />
      ) : (
        expectsHours && <Text color="inkSoft">{t('places.hours.unknown')}</Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  kind: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  kindText: { flex: 1 },
});
