import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../theme/theme';
import { radius, space } from '../theme/tokens';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { toast } from '../ui/toast';

/** The command that adds a region to the server, ready to copy and send to whoever runs it. */
export function InstallCommand({ region }: { region: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const command = `scenic maps download ${region}`;
  const copy = async () => (await setStringAsync(command)) && toast(t('route.noMap.copied'));
  return (
    <View style={styles.box}>
      <Text selectable variant="small" face="semibold" style={styles.command}>
        {command}
      </Text>
      <IconButton icon={Copy} color="inkSoft" label={t('route.noMap.copy')} onPress={copy} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  box: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: space.xs,
    paddingLeft: space.md,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radius.plate,
    backgroundColor: colors.sheet,
  },
  command: { flex: 1 },
}));
