import type { LatLng } from '@scenic/core/geo/latLng';
import type { DrivePreview } from '@scenic/core/groupDrives/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { failureOf } from '../api/failure';
import { makeStyles } from '../theme/theme';
import { radius, space } from '../theme/tokens';
import { Banner } from '../ui/Banner';
import { SwitchRow } from '../ui/ListRow';
import { FailureNotice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { Loading, Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { ClosureCheck } from './ClosureCheck';
import { MeetingMap } from './MeetingMap';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const MAP_HEIGHT = 200;

interface MeetingPreviewProps {
  preview: UseQueryResult<DrivePreview>;
  onMeetAt: (place: LatLng) => void;
  keepEnd: boolean;
  onKeepEnd: (keepEnd: boolean) => void;
}

export function MeetingPreview({
  preview: { data, error, refetch },
  onMeetAt,
  keepEnd,
  onKeepEnd,
}: MeetingPreviewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isTooShort = !!error && failureOf(error) === 'TOO_SHORT';
  const isTrimmed = isTooShort || data?.isPrivateRoute;

  function content() {
    if (isTooShort) return <Banner icon={Scissors} text={t('library.publish.tooShort')} />;
    if (error) return <FailureNotice error={error} onRetry={refetch} />;
    if (!data) {
      return (
        <Loading>
          <Skeleton height={MAP_HEIGHT} />
        </Loading>
      );
    }
    return (
      <>
        <View style={styles.plate}>
          <MeetingMap
            directions={data.directions}
            meetingPlace={data.meetingPlace}
            insets={NO_INSETS}
            onPress={onMeetAt}
          />
        </View>
        <ClosureCheck closures={data.closures} />
      </>
    );
  }

  return (
    <Section title={t('groupDrives.form.preview')} hint={t('groupDrives.form.tapMap')} gap={space.md}>
      {content()}
      {isTrimmed && (
        <View>
          <Text variant="small" color="inkSoft">
            {t('groupDrives.form.trimmed')}
          </Text>
          <SwitchRow title={t('library.publish.keepEnd')} value={keepEnd} onChange={onKeepEnd} />
        </View>
      )}
    </Section>
  );
}

const useStyles = makeStyles((colors) => ({
  plate: {
    height: MAP_HEIGHT,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.plate,
  },
}));
