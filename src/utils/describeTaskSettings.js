/** Summarizes how a template's `task` is asked, in one line. */
export default function describeTaskSettings(task, { t, formatters }) {
  return [
    task.section,
    task.equipmentKind ? t(`equipment.each.${task.equipmentKind}`) : t(`evidence.${task.evidence}`),
    task.afterTaskId && t('templates.afterMinutes', { minutes: task.delayMinutes }),
    !(task.equipmentKind && task.usesEquipmentLimits) && formatters.formatRange(task),
    task.requirePhoto && t('templates.withPhoto'),
    task.requireLocation && t('templates.withLocation'),
  ]
    .filter(Boolean)
    .join(' · ');
}
