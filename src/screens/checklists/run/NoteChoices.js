import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Chip from '../../../components/Chip';
import Row from '../../../components/Row';
import useAsyncAction from '../../../hooks/useAsyncAction';

/** Common `notes` under `label`. A tap calls `onChoose(note)`, which saves the answer. */
export default function NoteChoices({ label, notes, disabled = false, onChoose }) {
  const [chooseNote, isSaving] = useAsyncAction(onChoose);
  return (
    <View>
      <AppText variant="label">{label}</AppText>
      <Row isWrapped style={{ rowGap: 0 }}>
        {notes.map((note) => (
          <Chip key={note} label={note} disabled={disabled || isSaving} onPress={() => chooseNote(note)} />
        ))}
      </Row>
    </View>
  );
}
