import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';

export function NoSpeechState(): ReactNode {
  const { t } = useTranslation('conversation');
  return <EmptyState icon={MicOff} title={t('noSpeech.title')} hint={t('noSpeech.hint')} />;
}
