import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../../providers/services-context';

/** Reads `text` aloud until it changes or the component unmounts. Returns whether it is speaking. */
export function useSpokenText(text: string | undefined, language: string | undefined): boolean {
  const { speechSynthesizer } = useServices().device;
  const { mutate: startSpeaking, isPending } = useMutation({
    mutationFn: (spokenText: string) => speechSynthesizer.speakText(spokenText, language),
  });
  useEffect(() => {
    if (text === undefined) return;
    startSpeaking(text);
    return () => void speechSynthesizer.stopSpeaking();
  }, [text, startSpeaking, speechSynthesizer]);
  return isPending && text !== undefined;
}
