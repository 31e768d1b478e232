import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useIsCompactHeight from '../hooks/useIsCompactHeight';
import { SIZES } from '../theme';
import AppText from './AppText';
import Fill from './Fill';
import IconButton from './IconButton';
import Row from './Row';
import ScreenFrame from './ScreenFrame';

/**
 * A stack screen. `children` is usually a ScrollContent or a CardList. A store-bound screen names the store in
 * `subtitle`. `headerActions` is a list of `{icon, label, onPress}`; `mainAction` and `secondaryAction` are Buttons.
 */
export default function Screen({ title, subtitle, headerLineCount = 2, headerActions = [], ...frameProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const isFirstRoute = useNavigationState((state) => state.routes[0].key === route.key);
  const subtitleLineCount = useIsCompactHeight() ? 1 : headerLineCount;

  const header = (
    <Row
      gap={0}
      style={[
        styles.header,
        isFirstRoute && styles.withoutBackButton,
        headerActions.length === 0 && styles.withoutActions,
      ]}
    >
      {!isFirstRoute && (
        <IconButton icon="arrow-left" color="onHeader" label={t('common.back')} onPress={navigation.goBack} />
      )}
      <Fill>
        <AppText
          role="heading"
          variant="title"
          color="onHeader"
          numberOfLines={headerLineCount}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="onHeader" numberOfLines={subtitleLineCount} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </AppText>
        ) : null}
      </Fill>
      {headerActions.map((action) => (
        <IconButton key={action.label} color="onHeader" {...action} />
      ))}
    </Row>
  );
  return <ScreenFrame header={header} {...frameProps} />;
}

const styles = StyleSheet.create({
  header: { minHeight: SIZES.touchTarget, paddingHorizontal: 6 },
  withoutBackButton: { paddingLeft: SIZES.gutter },
  withoutActions: { paddingRight: SIZES.gutter },
});
