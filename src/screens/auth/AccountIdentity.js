import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Fill from '../../components/Fill';
import Row from '../../components/Row';
import { SIZES, useTheme } from '../../theme';

/** An account's initial, name and e-mail address, followed by `children`. */
export default function AccountIdentity({ account, children }) {
  const { colors } = useTheme();
  const [initial] = account.name.toUpperCase();
  return (
    <Row gap={SIZES.gap}>
      <View aria-hidden style={[styles.avatar, { backgroundColor: colors.primary }]}>
        <AppText variant="title" color="onPrimary" maxFontSizeMultiplier={1}>
          {initial}
        </AppText>
      </View>
      <Fill>
        <AppText variant="heading" numberOfLines={2}>
          {account.name}
        </AppText>
        <AppText variant="caption" numberOfLines={1}>
          {account.email}
        </AppText>
      </Fill>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  avatar: { width: 48, height: 48, alignItems: 'center', justifyContent: 'center', borderRadius: 24 },
});
