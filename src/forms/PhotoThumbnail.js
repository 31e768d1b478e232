import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import { selectIsOnline } from '../state/connection/slice';
import { SIZES, useTheme } from '../theme';
import StoredPhoto from './StoredPhoto';

/** A stored photo's thumbnail, which opens it full screen. */
export default function PhotoThumbnail({ photoKey, title }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useSelector(selectIsOnline);
  const navigation = useNavigation();

  return (
    <Touchable
      aria-label={t('evidence.openPhoto', { title })}
      onPress={() => navigation.navigate('Photo', { photoKey, title })}
      style={[styles.frame, { backgroundColor: colors.surface }]}
    >
      <Icon name={isOnline ? 'image-outline' : 'cloud-off-outline'} color="secondaryText" />
      {/* The key makes a load that failed offline start again on reconnection. */}
      <StoredPhoto key={isOnline} photoKey={photoKey} isThumbnail style={StyleSheet.absoluteFill} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZES.controlRadius,
    overflow: 'hidden',
  },
});
