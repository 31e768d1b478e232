import { StyleSheet } from 'react-native';
import AppText from '../components/AppText';

/** A task's title in a list. It is lighter than the name of its run. */
export default function TaskTitle({ task }) {
  return <AppText style={styles.title}>{task.title}</AppText>;
}

const styles = StyleSheet.create({
  title: { fontWeight: '500' },
});
