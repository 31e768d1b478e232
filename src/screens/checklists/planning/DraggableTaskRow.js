import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Fill from '../../../components/Fill';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import useFormatters from '../../../hooks/useFormatters';
import { SIZES } from '../../../theme';
import describeTaskSettings from '../../../utils/describeTaskSettings';

const EVIDENCE_ICONS = { photo: 'camera-outline', number: 'thermometer', check: 'checkbox-marked-outline' };

/** One task of the editor. All rows have the same height, so the drag distance gives the target index. */
export default function DraggableTaskRow({ task, index, rowCount, rowShift, onDrag, onMove, onPress }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const [rowHeight, setRowHeight] = useState(SIZES.mainAction);
  const [dragDistance, setDragDistance] = useState(0);

  const clampIndex = (rowDelta) => Math.min(rowCount - 1, Math.max(0, index + Math.round(rowDelta)));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .onUpdate(({ translationY }) => {
      setDragDistance(translationY);
      onDrag(clampIndex(translationY / rowHeight));
    })
    .onEnd(({ translationY }) => {
      setDragDistance(0);
      onMove(clampIndex(translationY / rowHeight));
    });

  return (
    <View
      onLayout={(event) => setRowHeight(event.nativeEvent.layout.height)}
      style={[
        styles.row,
        { zIndex: dragDistance ? 1 : 0, transform: [{ translateY: dragDistance + rowShift * rowHeight }] },
      ]}
    >
      <Card style={styles.card}>
        <Touchable
          aria-label={task.title}
          accessibilityActions={[
            { name: 'moveUp', label: t('templates.moveUp') },
            { name: 'moveDown', label: t('templates.moveDown') },
          ]}
          onAccessibilityAction={({ nativeEvent }) => onMove(clampIndex(nativeEvent.actionName === 'moveUp' ? -1 : 1))}
          onPress={onPress}
          style={styles.content}
        >
          <Icon name={EVIDENCE_ICONS[task.evidence]} color="primary" />
          <Fill>
            <AppText numberOfLines={1}>{task.title}</AppText>
            <AppText variant="caption" numberOfLines={1}>
              {describeTaskSettings(task, { t, formatters })}
            </AppText>
          </Fill>
        </Touchable>
        <GestureDetector gesture={dragGesture}>
          <View aria-label={t('templates.dragHandle', { title: task.title })} collapsable={false} style={styles.handle}>
            <Icon name="drag-horizontal-variant" color="secondaryText" />
          </View>
        </GestureDetector>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: 8 },
  card: { flexDirection: 'row', gap: 0, padding: 0 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SIZES.gap,
    paddingLeft: SIZES.gap,
    paddingVertical: SIZES.gap,
  },
  handle: { width: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
