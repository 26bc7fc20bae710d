import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { useKeyboardStatus } from '../../context/KeyboardStatusContext';
import { useStrings } from '../../hooks/useStrings';
import { commonStrings } from '../../localization/strings/common';
import { setupStrings } from '../../localization/strings/setup';
import { tryItStrings } from '../../localization/strings/tryIt';
import { useDrawerNavigation } from '../../navigation/routes';

export function OtherKeyboardNotice(): ReactElement {
  const strings = useStrings(tryItStrings);
  const { openSetup } = useStrings(commonStrings);
  const { statusFailed } = useStrings(setupStrings);
  const { hasFailed } = useKeyboardStatus();
  const navigation = useDrawerNavigation();
  return (
    <Notice
      tone="warning"
      message={hasFailed ? statusFailed : strings.otherKeyboardActive}
      action={{ label: openSetup, onPress: () => navigation.navigate('Setup') }}
    />
  );
}
