import { useTranslation } from 'react-i18next';
import PhotoField from '../../../forms/PhotoField';
import ReferencePhoto from '../../../forms/ReferencePhoto';

export default function ReferencePhotoField(fieldProps) {
  const { t } = useTranslation();
  return (
    <PhotoField
      {...fieldProps}
      label={t('guidance.referencePhoto')}
      hint={t('templates.referencePhotoHint')}
      addLabel={t('templates.addPhoto')}
      photoComponent={ReferencePhoto}
    />
  );
}
