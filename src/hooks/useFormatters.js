import { useTranslation } from 'react-i18next';
import getFormatters from '../utils/getFormatters';

export default function useFormatters() {
  return getFormatters(useTranslation().i18n);
}
