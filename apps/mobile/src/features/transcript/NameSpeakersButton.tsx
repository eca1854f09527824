import UsersRound from 'lucide-react-native/icons/users-round';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { SpeakersSheet } from './SpeakersSheet';
import { useSegmentsQuery } from './transcript-queries';

function SpeakersSheetLoader(props: { conversationId: string; onClose: () => void }): ReactNode {
  const { data: segments } = useSegmentsQuery(props.conversationId);
  return segments && <SpeakersSheet {...props} segments={segments} />;
}

interface NameSpeakersButtonProps {
  conversationId: string;
  /** Hides the button, but not a sheet that is already open. */
  isHidden: boolean;
}

export function NameSpeakersButton({
  conversationId,
  isHidden,
}: NameSpeakersButtonProps): ReactNode {
  const { t } = useTranslation('transcript');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {!isHidden && (
        <Button
          variant="outline"
          size="compact"
          icon={UsersRound}
          label={t('speakers.prompt')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <SpeakersSheetLoader
          conversationId={conversationId}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
