import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useStoreState } from '../context/AppContext';
import { CravingScreen } from '../screens/craving/CravingScreen';
import { DayHistoryScreen } from '../screens/insights/DayHistoryScreen';
import { JournalScreen } from '../screens/insights/JournalScreen';
import { ChooseCharacterScreen } from '../screens/onboarding/ChooseCharacterScreen';
import { SetRemindersScreen } from '../screens/onboarding/SetRemindersScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { UpgradeScreen } from '../screens/upgrade/UpgradeScreen';
import { VowDetailScreen } from '../screens/vowDetail/VowDetailScreen';
import { CreateVowScreen } from '../screens/vowForm/CreateVowScreen';
import { EditVowScreen } from '../screens/vowForm/EditVowScreen';
import { VowSummaryScreen } from '../screens/vowSummary/VowSummaryScreen';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** No route is a native modal, which iOS would present above the app's sheets and toasts. */
export const RootStack = (): ReactNode => {
  const isOnboarded = useStoreState((state) => state.settings.onboarded);
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
      {isOnboarded ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="CreateVow" component={CreateVowScreen} />
          <Stack.Screen name="EditVow" component={EditVowScreen} />
          <Stack.Screen name="VowDetail" component={VowDetailScreen} />
          <Stack.Screen name="VowSummary" component={VowSummaryScreen} />
          <Stack.Screen name="Craving" component={CravingScreen} options={{ animation: 'fade' }} />
          <Stack.Screen name="Upgrade" component={UpgradeScreen} />
          <Stack.Screen name="DayHistory" component={DayHistoryScreen} />
          <Stack.Screen name="Journal" component={JournalScreen} />
        </>
      ) : (
        <>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="ChooseCharacter" component={ChooseCharacterScreen} />
          <Stack.Screen name="SetReminders" component={SetRemindersScreen} />
        </>
      )}
    </Stack.Navigator>
  );
};
