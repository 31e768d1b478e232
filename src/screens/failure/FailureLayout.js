import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import EmptyState from '../../components/EmptyState';
import Logo from '../../components/Logo';
import Row from '../../components/Row';
import ScreenFrame from '../../components/ScreenFrame';
import ScrollContent from '../../components/ScrollContent';
import useAdapters from '../../hooks/useAdapters';
import { SIZES } from '../../theme';

/** A screen that replaces the navigator, and therefore hides the splash screen itself. */
export default function FailureLayout({ icon, title, message, mainAction }) {
  const { system, crashReporter } = useAdapters();

  useEffect(() => {
    system.hideSplashScreen().catch(crashReporter.recordError);
  }, [system, crashReporter]);

  const header = (
    <Row gap={SIZES.gap} style={styles.header}>
      <Logo />
      <AppText role="heading" variant="title" color="onHeader">
        Prumo
      </AppText>
    </Row>
  );

  return (
    <ScreenFrame header={header} mainAction={mainAction}>
      <ScrollContent contentContainerStyle={styles.content}>
        <EmptyState icon={icon} title={title} message={message} />
      </ScrollContent>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SIZES.gutter, paddingVertical: 4 },
  content: { flexGrow: 1, justifyContent: 'center' },
});
