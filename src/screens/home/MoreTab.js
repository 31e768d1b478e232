import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import ScrollContent from '../../components/ScrollContent';
import SectionTitle from '../../components/SectionTitle';
import useActiveStore from '../../hooks/useActiveStore';
import listFeatureRoutes from '../../navigation/listFeatureRoutes';
import HomeLayout from './HomeLayout';

const MENU_SECTIONS = ['operations', 'company', 'account'];

export default function MoreTab() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const routes = listFeatureRoutes(useActiveStore().role);
  const sections = MENU_SECTIONS.map((name) => ({
    name,
    routes: routes.filter((route) => route.menu?.section === name),
  }));

  return (
    <HomeLayout>
      <ScrollContent>
        {sections
          .filter((section) => section.routes.length > 0)
          .map((section) => (
            <Fragment key={section.name}>
              <SectionTitle>{t(`home.menu.${section.name}`)}</SectionTitle>
              <Card style={styles.menu}>
                {section.routes.map(({ name, menu }) => (
                  <ListRow
                    key={name}
                    icon={menu.icon}
                    title={t(menu.labelKey)}
                    onPress={() => navigation.navigate(name)}
                  />
                ))}
              </Card>
            </Fragment>
          ))}
      </ScrollContent>
    </HomeLayout>
  );
}

const styles = StyleSheet.create({
  menu: { gap: 0, paddingVertical: 6 },
});
