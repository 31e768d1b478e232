import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import useFormatters from '../hooks/useFormatters';
import { useTheme } from '../theme';
import EmptyState from './EmptyState';

/** What a screen shows while it has no data: a spinner, or `error` with a retry button. */
export default function LoadingState({ error, onRetry }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatError } = useFormatters();

  if (!error)
    return (
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.primary} style={styles.spinner} />
    );
  if (error.code === 'forbidden')
    return <EmptyState icon="lock-outline" title={t('common.noAccess')} message={formatError(error)} />;
  return (
    <EmptyState
      icon={error.status ? 'alert-circle-outline' : 'cloud-off-outline'}
      title={t('common.loadFailed')}
      message={formatError(error)}
      actionLabel={t('common.retry')}
      onAction={onRetry}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { padding: 48 },
});
