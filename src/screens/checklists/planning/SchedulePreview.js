import Banner from '../../../components/Banner';

/** Shows the result of `useSchedulePreview`. */
export default function SchedulePreview({ preview: { problemText, firstRunText, todayTexts } }) {
  if (problemText) return <Banner variant="error" message={problemText} />;
  const message = [firstRunText && `${firstRunText}.`, ...todayTexts].filter(Boolean).join(' ');
  return message ? <Banner variant="info" icon="calendar-check-outline" message={message} /> : null;
}
