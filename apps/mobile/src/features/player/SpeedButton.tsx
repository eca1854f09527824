import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Chip } from '../../components/Chip';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { usePlayback } from './PlaybackProvider';

const PLAYBACK_RATES = [0.75, 1, 1.25, 1.5, 2];

export function SpeedButton(): ReactNode {
  const { t } = useTranslation('transcript');
  const { session } = usePlayback();
  const rate = useStore(session.state, (state) => state.rate);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Chip
        label={t('player.rate', { rate })}
        aria-label={t('player.currentSpeed', { rate })}
        onPress={() => setIsSheetOpen(true)}
      />
      <ChoiceSheet
        isOpen={isSheetOpen}
        title={t('player.speed')}
        options={PLAYBACK_RATES.map((value) => ({
          value,
          label: t('player.rate', { rate: value }),
        }))}
        value={rate}
        onChange={(value) => session.setRate(value)}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
