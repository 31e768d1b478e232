import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, Text, View } from 'react-native';
import Banner from '../../../components/Banner';
import QrCode from '../../../components/QrCode';
import { useTheme } from '../../../theme';

const MAX_WIDTH = 288;
const MAX_HEIGHT = 240;
const ROLL_MARGIN_DOTS = 24;

// Font sizes, as multiples of the printer font's width, at which the device's fonts are no wider than the printer's.
const PROPORTIONAL_FONT = { sizeRatio: 0.84 };
const MONOSPACE_FONT = { sizeRatio: 1.64, fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) };

function computeTextStyle(font, scale) {
  const { sizeRatio, fontFamily } = font.isProportional ? PROPORTIONAL_FONT : MONOSPACE_FONT;
  const fontSize = font.width * sizeRatio * scale;
  const lineHeight = fontSize * 1.4;
  const rowHeight = font.height * scale;
  return {
    fontFamily,
    fontSize,
    lineHeight,
    fontWeight: font.isBold ? '700' : '400',
    marginTop: (rowHeight - lineHeight) / 2,
    transform: [{ scaleY: (0.92 * rowHeight) / fontSize }],
  };
}

/** Draws a `layout` from `useLabelLayout`, and says so if the name does not fit. */
export default function LabelPreview({ layout }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width, height, elements, qrCode } = layout;

  const margin = layout.isRoll ? ROLL_MARGIN_DOTS : 0;
  const [paperWidth, paperHeight] = [width + 2 * margin, height + 2 * margin];
  const scale = Math.min(MAX_WIDTH / paperWidth, MAX_HEIGHT / paperHeight);
  const getPosition = ({ x, y }) => ({ position: 'absolute', left: (x + margin) * scale, top: (y + margin) * scale });
  const paperStyle = {
    width: paperWidth * scale,
    height: paperHeight * scale,
    backgroundColor: colors.paper,
    borderColor: colors.secondaryText,
  };

  function renderElement(element, index) {
    if (element.type === 'rule') {
      const ruleStyle = { width: element.width * scale, height: 1, backgroundColor: colors.ink };
      return <View key={index} style={[getPosition(element), ruleStyle]} />;
    }
    return (
      <Text
        key={index}
        allowFontScaling={false}
        numberOfLines={1}
        style={[getPosition(element), { right: 0, color: colors.ink }, computeTextStyle(element.font, scale)]}
      >
        {element.text}
      </Text>
    );
  }

  return (
    <>
      <View accessible style={[styles.paper, paperStyle]}>
        {elements.map(renderElement)}
        {qrCode && <QrCode data={qrCode.data} size={qrCode.size * scale} style={getPosition(qrCode)} />}
      </View>
      {layout.isNameTruncated && <Banner message={t('labels.truncation.message')} />}
    </>
  );
}

const styles = StyleSheet.create({
  paper: { alignSelf: 'center', overflow: 'hidden', borderWidth: StyleSheet.hairlineWidth, borderRadius: 8 },
});
