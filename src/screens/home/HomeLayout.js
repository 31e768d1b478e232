import { StyleSheet, View } from 'react-native';
import ScreenFrame from '../../components/ScreenFrame';
import SyncBanners from '../../components/SyncBanners';
import { SIZES } from '../../theme';
import ConfirmEmailBanner from '../settings/ConfirmEmailBanner';
import StoreSwitchBanner from '../stores/StoreSwitchBanner';
import HomeTabBar from './HomeTabBar';
import StoreCard from './StoreCard';

/** The frame of each Home tab. `toolbar`, usually a ChipRow, stays above the scrolling `children`. */
export default function HomeLayout({ title, subtitle, toolbar, children, ...frameProps }) {
  return (
    <ScreenFrame header={<StoreCard title={title} subtitle={subtitle} />} {...frameProps}>
      <HomeTabBar />
      <SyncBanners />
      <StoreSwitchBanner />
      <ConfirmEmailBanner />
      {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
      {children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: SIZES.gap, paddingHorizontal: SIZES.gutter, paddingTop: 8, paddingBottom: 6 },
});
