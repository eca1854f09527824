export { RootNavigator as default } from '../src/features/navigation/RootNavigator';
export { RenderErrorScreen as ErrorBoundary } from '../src/features/navigation/RenderErrorScreen';

// A deep link still has the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };
