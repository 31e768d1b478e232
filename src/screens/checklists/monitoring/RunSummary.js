import AppText from '../../../components/AppText';
import Fill from '../../../components/Fill';
import Row from '../../../components/Row';
import AttributeList from '../AttributeList';
import RunBadges from './RunBadges';
import RunAnnotations from './RunAnnotations';

/** The name, `attributes` and badges of a run's card. `children` follows the badges. */
export default function RunSummary({ run, attributes, children }) {
  return (
    <>
      <AppText variant="heading">{run.name}</AppText>
      <AttributeList attributes={attributes} />
      <RunAnnotations run={run} />
      <Row>
        <Fill>
          <RunBadges run={run} />
        </Fill>
        {children}
      </Row>
    </>
  );
}
