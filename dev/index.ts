import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { DevRoot } from './DevRoot';
import { prepareBrowser } from './preview/prepareBrowser';

if (Platform.OS === 'web') prepareBrowser();

registerRootComponent(DevRoot);
