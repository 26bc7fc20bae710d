import type { ReactElement } from 'react';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';

export function SettingsScreen(): ReactElement {
  return (
    <Screen>
      <LoadingState />
    </Screen>
  );
}
