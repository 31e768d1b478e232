import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import IconParagraph from './IconParagraph';

const ICONS_BY_TOPIC = {
  account: 'account-outline',
  location: 'map-marker-outline',
  evidence: 'camera-outline',
  device: 'cellphone',
  crashes: 'bug-outline',
  deletion: 'trash-can-outline',
};

export default function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.privacy.title')} subtitle={t('settings.privacy.subtitle')}>
      <ScrollContent>
        {Object.entries(ICONS_BY_TOPIC).map(([topic, icon]) => (
          <Card key={topic}>
            <IconParagraph
              icon={icon}
              title={t(`settings.privacy.${topic}.title`)}
              text={t(`settings.privacy.${topic}.text`)}
            />
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
}
