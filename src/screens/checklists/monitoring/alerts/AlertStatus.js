import { isManagerRole } from '@prumo/domain/access';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../../components/AppText';
import Badge from '../../../../components/Badge';
import Button from '../../../../components/Button';
import Row from '../../../../components/Row';
import UnsentBadge from '../../../../components/UnsentBadge';
import useEvidenceFormatters from '../../../../hooks/useEvidenceFormatters';
import { selectStore } from '../../../../state/scope/selectors';
import { SIZES, useTheme } from '../../../../theme';
import AttributeList from '../../AttributeList';

/** Shows how the alert of `answer` was resolved, or that it is open, with a Resolve button for the store's managers. */
export default function AlertStatus({ answer, isReplaced, resolution, storeName, timezone }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { formatAlertReason, formatDateTime, formatResolver } = useEvidenceFormatters();
  const canResolve = useSelector((state) => isManagerRole(selectStore(state, answer.storeId)?.role));

  if (resolution.resolvedAt) {
    return (
      <View style={[styles.resolution, { backgroundColor: colors.surface }]}>
        <AttributeList
          isMultiline
          attributes={{
            finish: formatResolver(resolution),
            finishTime: formatDateTime(resolution.resolvedAt, timezone),
          }}
        />
        <AppText>{resolution.resolutionNote}</AppText>
        <UnsentBadge groupId={answer.id} />
      </View>
    );
  }
  return (
    <>
      <Badge color="late" icon="alert" label={formatAlertReason(answer)} />
      <Row isWrapped>
        {resolution.correctiveActionId && (
          <Button
            variant="secondary"
            isCompact
            label={t('actions.openAction')}
            onPress={() =>
              navigation.navigate('CorrectiveAction', { actionId: resolution.correctiveActionId }, { pop: true })
            }
          />
        )}
        {canResolve && (
          <Button
            variant="secondary"
            isCompact
            label={t('alerts.resolve')}
            onPress={() => navigation.navigate('ResolveAlert', { answer, storeName, isReplaced })}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  resolution: { gap: 4, padding: SIZES.gap, borderRadius: SIZES.controlRadius },
});
