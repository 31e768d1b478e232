import { DEFAULT_STORE_RADIUS_M } from '@prumo/domain/checklists';
import useAdapters from '../../../../hooks/useAdapters';
import { useTheme } from '../../../../theme';

/** Returns the route parameters of AnswerMap for those of `answers` that have a position. */
export function buildMapParameters(run, answers) {
  const pins = answers
    .filter((answer) => answer.lat !== null)
    .map(({ id, lat, lng, task }) => ({ id, lat, lng, title: task.title }));
  return { pins, runName: run.name, storePosition: run.storePosition };
}

/** Shows `pins` and the store's area. The build must have a map. */
export default function RunMap({ pins, storePosition, ...mapProps }) {
  const { colors } = useTheme();
  const { map } = useAdapters();
  const circle = storePosition && {
    ...storePosition,
    radiusM: storePosition.radiusM ?? DEFAULT_STORE_RADIUS_M,
    color: colors.headerEnd,
  };
  return <map.PinMap pins={pins} circle={circle} {...mapProps} />;
}
