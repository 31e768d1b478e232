import { useTranslation } from 'react-i18next';
import createEvidenceFormatters from '../utils/createEvidenceFormatters';
import useFormatters from './useFormatters';

/** Returns the formatters of `useFormatters` together with those that describe runs and answers. */
export default function useEvidenceFormatters() {
  const formatters = useFormatters();
  return { ...formatters, ...createEvidenceFormatters(useTranslation().t, formatters) };
}
