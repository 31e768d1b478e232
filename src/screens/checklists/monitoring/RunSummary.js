import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Fill from '../../../components/Fill';
import Row from '../../../components/Row';
import RunBadges from './RunBadges';

/** The name, caption and badges of a run's card. `children` follows the badges. */
export default function RunSummary({ run, captionParts, children }) {
  return (
    <>
      <View>
        <AppText variant="heading">{run.name}</AppText>
        <AppText variant="caption">{captionParts.filter(Boolean).join(' · ')}</AppText>
      </View>
      <Row>
        <Fill>
          <RunBadges run={run} />
        </Fill>
        {children}
      </Row>
    </>
  );
}
