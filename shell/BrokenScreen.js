import { useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';
import useRecorder from '../recording/hooks/useRecorder';
import Button from '../ui/components/Button';
import EmptyState from '../ui/components/EmptyState';
import { ScrollPage } from '../ui/components/layout';

/** Takes the place of a screen that threw. The services live outside the screens, and go on. */
export default function BrokenScreen({ resetErrorBoundary }) {
  const navigation = useNavigation();
  const hasRecording = useRecorder('status') !== 'idle';
  const openRecording = () =>
    navigation.navigate('MapTab', { screen: 'Recording', initial: false, pop: true });
  return (
    <Page>
      <EmptyState
        icon="alert-circle"
        title="This screen stopped working"
        text={hasRecording ? 'Your recording is not affected.' : 'Nothing that you saved is lost.'}
      >
        <Button label="Try again" onPress={resetErrorBoundary} />
        {hasRecording && <Button label="Open recording" kind="secondary" onPress={openRecording} />}
        {navigation.canGoBack() && (
          <Button label="Go back" kind="plain" onPress={navigation.goBack} />
        )}
      </EmptyState>
    </Page>
  );
}

// Map screens have no header to keep it clear of the status bar.
const Page = styled(ScrollPage)`
  padding-top: 48px;
`;
