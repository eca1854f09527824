import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { ProgressBar } from '../../components/ProgressBar';
import { describeError } from '../../providers/describe-error';
import type { OperationState } from './useBackupOperation';

function OperationProgress({ percent, label }: { percent: number; label: string }): ReactNode {
  // Locking the screen would suspend the app.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <View className="gap-1.5">
      <AppText aria-hidden variant="caption" color="secondary">
        {label}
      </AppText>
      <ProgressBar fraction={percent / 100} label={label} />
    </View>
  );
}

export function OperationStatus({
  state,
  label,
}: {
  state: OperationState;
  label: string;
}): ReactNode {
  switch (state.status) {
    case 'idle':
      return null;
    case 'running':
      return <OperationProgress percent={state.percent} label={label} />;
    case 'failed':
      return <Banner tone="danger" message={describeError(state.error)} />;
  }
}
