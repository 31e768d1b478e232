import { formatOneTimeCode } from '@prumo/domain/accounts';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';

/** Shows a one-time code below `children`. `expiry` is formatted text. */
export default function CodeCard({ code, expiry, children }) {
  const { t } = useTranslation();
  return (
    <Card>
      {children}
      <AppText variant="display" isCentered selectable numberOfLines={1} adjustsFontSizeToFit style={styles.code}>
        {formatOneTimeCode(code)}
      </AppText>
      <AppText variant="caption" isCentered>
        {t('members.code.validity', { expiry })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 1 },
});
