import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import MenuCard from '../../components/MenuCard';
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
              <MenuCard>
                {section.routes.map(({ name, menu }) => (
                  <ListRow
                    key={name}
                    icon={menu.icon}
                    title={t(menu.labelKey)}
                    onPress={() => navigation.navigate(name)}
                  />
                ))}
              </MenuCard>
            </Fragment>
          ))}
      </ScrollContent>
    </HomeLayout>
  );
}
