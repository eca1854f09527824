import { AppText } from '@saidso/mobile/src/components/AppText';
import { Button } from '@saidso/mobile/src/components/Button';
import { useServices } from '@saidso/mobile/src/providers/services-context';
import { useMutation } from '@tanstack/react-query';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { loadSampleLibrary } from '../samples/load-sample-library';

export function DemoWrapper({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const loadMutation = useMutation({ mutationFn: () => loadSampleLibrary(services) });
  return (
    <>
      <View className="min-h-11 flex-row items-center bg-warning-fill pl-4">
        <AppText variant="label" color="warning" className="flex-1">
          Demo: results are scripted
        </AppText>
        {!loadMutation.isSuccess && (
          <Button
            variant="text"
            size="compact"
            label="Load samples"
            isLoading={loadMutation.isPending}
            onPress={loadMutation.mutate}
          />
        )}
      </View>
      {children}
    </>
  );
}
