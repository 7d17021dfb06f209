import { useNavigation } from '@react-navigation/native';
import type { GroupDriveSummary } from '@scenic/core/groupDrives/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../i18n/i18n';
import { makeStyles } from '../theme/theme';
import { type ColorName, radius, space } from '../theme/tokens';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { meetingTime } from './meetingTime';

const MARK_COLORS = {
  live: 'accent',
  finished: 'inkSoft',
  cancelled: 'caution',
  yes: 'scenic',
  maybe: 'caution',
  no: 'inkSoft',
  unanswered: 'water',
} satisfies Record<string, ColorName>;

export function DriveMark({ drive: { status, myAnswer } }: { drive: GroupDriveSummary }): ReactNode {
  const { t } = useTranslation();
  const mark = status === 'planned' ? (myAnswer ?? 'unanswered') : status;
  return (
    <Text variant="small" face="semibold" color={MARK_COLORS[mark]}>
      {t(`groupDrives.mark.${mark}`)}
    </Text>
  );
}

export function DriveRow({ drive, clubName }: { drive: GroupDriveSummary; clubName?: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const navigation = useNavigation();
  const day = new Date(drive.meetAtLocal);
  return (
    <Touchable role="link" onPress={() => navigation.navigate('GroupDrive', { id: drive.id })} style={styles.row}>
      <View aria-hidden style={styles.leaf}>
        <Text variant="legend" color="accent" allowFontScaling={false}>
          {format.shortMonth(day)}
        </Text>
        <Text variant="title" allowFontScaling={false}>
          {day.getDate()}
        </Text>
      </View>
      <View style={styles.words}>
        <Text variant="heading" numberOfLines={2}>
          {drive.title}
        </Text>
        <Text variant="small" color="inkSoft" numberOfLines={2}>
          {[meetingTime(drive, t, format), clubName ?? drive.meetingPlace.name].filter(Boolean).join(' · ')}
        </Text>
        <Text variant="small" color="inkSoft">
          <DriveMark drive={drive} />
          {` · ${t('groupDrives.goingCount', { count: drive.goingCount })}`}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  leaf: {
    width: 56,
    alignItems: 'center',
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.plate,
    backgroundColor: colors.sheet,
  },
  words: { flex: 1, gap: 2 },
}));
