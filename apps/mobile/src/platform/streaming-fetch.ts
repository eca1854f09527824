import { fetch as expoFetch } from 'expo/fetch';

/** axios reads a streamed body from `response.stream()` where the global `Response` has no `body`. */
export const fetchWithStreaming: typeof fetch = async (input, init) => {
  const response = await expoFetch(input, init);
  return Object.assign(response, { stream: () => response.body });
};
