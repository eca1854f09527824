import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { useServices } from '../../providers/services-context';

export function ImportProgress(): ReactNode {
  const { t } = useTranslation('imports');
  const { imports } = useServices();
  const [file, ...laterFiles] = useStore(imports.state, (state) => state.pendingFiles);
  const percent = useStore(imports.state, (state) => state.percent);
  if (!file) return null;
  const label = t('importing', { name: file.name });
  return (
    <Card className="flex-row items-center py-3 pr-1">
      <View className="flex-1 gap-2">
        <AppText variant="label" numberOfLines={1} ellipsizeMode="middle">
          {label}
        </AppText>
        <ProgressBar fraction={percent / 100} label={label} />
        {laterFiles.length > 0 && (
          <AppText variant="caption" color="muted">
            {t('waiting', { count: laterFiles.length })}
          </AppText>
        )}
      </View>
      <IconButton
        variant="plain"
        icon={X}
        label={t('cancel')}
        onPress={() => void imports.cancelImports()}
      />
    </Card>
  );
}
