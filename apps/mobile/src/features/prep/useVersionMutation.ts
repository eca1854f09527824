import type { Brief } from '@saidso/core/briefs/brief';
import { generateVersion, type VersionRefinement } from '@saidso/core/briefs/generate-version';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useServices } from '../../providers/services-context';

type VersionMutation = UseMutationResult<void, Error, VersionRefinement | undefined> & {
  abortRequest: () => void;
};

/** Generates or refines a version. A new request, or leaving the screen, aborts the current one. */
export function useVersionMutation(brief: Brief): VersionMutation {
  const services = useServices();
  const controllerRef = useRef<AbortController>(null);
  const mutation = useMutation({
    mutationFn(refinement: VersionRefinement | undefined) {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      return generateVersion(services, brief, refinement, controllerRef.current.signal);
    },
    meta: { hasInlineError: true },
  });
  useEffect(() => () => controllerRef.current?.abort(), []);
  return { ...mutation, abortRequest: () => controllerRef.current?.abort() };
}
