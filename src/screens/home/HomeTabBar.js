import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import useActiveStore from '../../hooks/useActiveStore';
import { SIZES, useTheme } from '../../theme';
import { getActiveTab, listHomeTabs } from './homeTabs';

export default function HomeTabBar() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { role } = useActiveStore();
  const { params } = useRoute();
  const activeTab = getActiveTab(role, params?.tab);

  return (
    <Row role="tablist" gap={0} style={styles.bar}>
      {listHomeTabs(role).map((tab) => {
        const isActive = tab === activeTab;
        const color = isActive ? 'onStatus' : 'primary';
        const label = t(`home.tabs.${tab.name}`);
        return (
          <Touchable
            key={tab.name}
            role="tab"
            aria-label={label}
            aria-selected={isActive}
            onPress={() => navigation.replaceParams({ tab: tab.name })}
            style={[styles.tab, isActive && { backgroundColor: colors.done }]}
          >
            <Icon name={tab.icon} color={color} />
            <AppText
              variant="label"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: 10, paddingTop: 8 },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: SIZES.mainAction,
    borderRadius: SIZES.controlRadius,
  },
  label: { fontSize: 12 },
});
