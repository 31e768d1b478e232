import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import { useDeviceSelector } from '../../hooks/useDevice';
import { selectSignedOutUnsentCount } from '../../state/device/slice';

/** Tells about an expired session and about unsent items of signed-out accounts, without naming anyone. */
export default function SignedOutBanners() {
  const { t } = useTranslation();
  const hasSessionExpired = useDeviceSelector((state) => state.hasSessionExpired);
  const unsentCount = useDeviceSelector(selectSignedOutUnsentCount);
  return (
    <>
      {hasSessionExpired && <Banner variant="info" message={t('errors.unauthorized')} />}
      {unsentCount > 0 && (
        <Banner icon="cloud-upload-outline" message={t('auth.signedOutUnsent', { count: unsentCount })} />
      )}
    </>
  );
}
