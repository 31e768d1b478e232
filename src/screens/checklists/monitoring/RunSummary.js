import AppText from '../../../components/AppText';
import Fill from '../../../components/Fill';
import Row from '../../../components/Row';
import FactList from '../FactList';
import RunBadges from './RunBadges';
import RunRemarks from './RunRemarks';

/** The name, `facts` and badges of a run's card. `children` follows the badges. */
export default function RunSummary({ run, facts, children }) {
  return (
    <>
      <AppText variant="heading">{run.name}</AppText>
      <FactList facts={facts} />
      <RunRemarks run={run} />
      <Row>
        <Fill>
          <RunBadges run={run} />
        </Fill>
        {children}
      </Row>
    </>
  );
}
