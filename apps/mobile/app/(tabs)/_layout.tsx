export { TabNavigator as default } from '../../src/features/navigation/TabNavigator';
