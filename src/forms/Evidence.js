import CheckEvidence from './CheckEvidence';
import NumberEvidence from './NumberEvidence';
import PhotoEvidence from './PhotoEvidence';

const EVIDENCE_COMPONENTS = { photo: PhotoEvidence, number: NumberEvidence, check: CheckEvidence };

/** Shows a stored `answer` with the read-only component of its task's evidence type. `children` are its captions. */
export default function Evidence({ answer, children }) {
  const Component = EVIDENCE_COMPONENTS[answer.task.evidence];
  return <Component answer={answer}>{children}</Component>;
}
