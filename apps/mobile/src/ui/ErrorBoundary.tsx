import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { reportCrash } from '../crashes/reportCrash';
import { makeStyles } from '../theme/theme';
import { Notice } from './Notice';

interface ErrorBoundaryProps {
  /** Shown instead of the usual notice. */
  fallback?: ReactNode;
  children: ReactNode;
}

/** Keeps a crash inside one screen, or one part of it. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: Error) {
    reportCrash(error);
  }

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return this.props.fallback ?? <CrashNotice onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}

function CrashNotice({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <Notice
        icon={TriangleAlert}
        title={t('common.crash.title')}
        text={t('common.crash.text')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.paper },
}));
