import CircleCheck from 'lucide-react-native/icons/circle-check';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { useAnnouncement } from '../../hooks/useAnnouncement';

const SUCCESS_NOTICE = {
  icon: CircleCheck,
  tone: 'primary',
  title: 'Connected',
  message: 'The server filed a sample note.',
};

/** @param {{result: ?{errorMessage: ?string}, isRunning: boolean, onPress: () => void}} props */
export function ConnectionTest({ result, isRunning, onPress }) {
  return (
    <>
      {result && <TestResult errorMessage={result.errorMessage} />}
      <Button
        label={isRunning ? 'Testing…' : 'Test connection'}
        icon={PlugZap}
        variant="outline"
        isBusy={isRunning}
        onPress={onPress}
      />
    </>
  );
}

function TestResult({ errorMessage }) {
  useAnnouncement(errorMessage ?? SUCCESS_NOTICE.title);
  return errorMessage ? (
    <Notice
      icon={TriangleAlert}
      tone="danger"
      title="The test failed"
      message={errorMessage}
    />
  ) : (
    <Notice {...SUCCESS_NOTICE} />
  );
}
