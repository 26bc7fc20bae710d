import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { TypingAssetsLoader } from '../../components/keyboard/TypingAssetsLoader';
import { LoadingState } from '../../components/LoadingState';
import { useKeyboardStatus } from '../../context/KeyboardStatusContext';
import { PracticeView } from './PracticeView';
import { SystemKeyboardView } from './SystemKeyboardView';

function TryItContent(): ReactElement {
  const { statuses, defaultLayout } = useKeyboardStatus();
  // A field that was typed in stays when the keyboard changes, so its text is not lost.
  const [isFieldInUse, setIsFieldInUse] = useState(false);
  if (!statuses) {
    return <LoadingState />;
  }
  if (defaultLayout || isFieldInUse) {
    return (
      <SystemKeyboardView
        onEdit={() => setIsFieldInUse(true)}
        onStartPractice={() => setIsFieldInUse(false)}
      />
    );
  }
  return (
    <TypingAssetsLoader>
      {assets => <PracticeView assets={assets} />}
    </TypingAssetsLoader>
  );
}

/** The drawer keeps its screens mounted. Leaving this one discards the typed text. */
export function TryItScreen(): ReactElement | null {
  return useIsFocused() ? <TryItContent /> : null;
}
