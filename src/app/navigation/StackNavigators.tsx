import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useDeviceStore } from '../../state/device';
import { OnboardingScreen } from '../auth/OnboardingScreen';
import { SignInScreen } from '../auth/SignInScreen';
import { SignInCodeScreen } from '../auth/SignInCodeScreen';
import { CameraScreen } from '../capture/CameraScreen';
import { CreditActivityScreen } from '../credits/CreditActivityScreen';
import { StoreScreen } from '../credits/StoreScreen';
import { EditorScreen } from '../editor/EditorScreen';
import { ComparisonScreen } from '../feedback/ComparisonScreen';
import { FeedbackScreen } from '../feedback/FeedbackScreen';
import { GoalScreen } from '../goal/GoalScreen';
import { MistakesScreen } from '../mistakes/MistakesScreen';
import { TaskScreen } from '../practice/TaskScreen';
import { PuzzleScreen } from '../puzzle/PuzzleScreen';
import { AboutScreen } from '../settings/AboutScreen';
import { BackupScreen } from '../settings/BackupScreen';
import { LicencesScreen } from '../settings/LicencesScreen';
import { PersonalDictionaryScreen } from '../settings/PersonalDictionaryScreen';
import { PrivacyScreen } from '../settings/PrivacyScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { StatsScreen } from '../stats/StatsScreen';
import { TutorScreen } from '../tutor/TutorScreen';
import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();
const SCREEN_OPTIONS = { headerShown: false };

export function GuestNavigator(): ReactElement {
  const hasSignedIn = useDeviceStore((state) => state.hasSignedIn);
  return (
    <Stack.Navigator
      initialRouteName={hasSignedIn ? 'SignIn' : 'Onboarding'}
      screenOptions={SCREEN_OPTIONS}
    >
      <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
      <Stack.Screen name="Puzzle" component={PuzzleScreen} />
    </Stack.Navigator>
  );
}

export function AccountNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Puzzle" component={PuzzleScreen} />
      <Stack.Screen name="Editor" component={EditorScreen} />
      <Stack.Screen name="Camera" component={CameraScreen} />
      <Stack.Screen name="Feedback" component={FeedbackScreen} />
      <Stack.Screen name="Comparison" component={ComparisonScreen} />
      <Stack.Screen name="Tutor" component={TutorScreen} />
      <Stack.Screen name="Task" component={TaskScreen} />
      <Stack.Screen name="Mistakes" component={MistakesScreen} />
      <Stack.Screen name="Stats" component={StatsScreen} />
      <Stack.Screen name="Goal" component={GoalScreen} />
      <Stack.Screen name="Store" component={StoreScreen} />
      <Stack.Screen name="CreditActivity" component={CreditActivityScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="PersonalDictionary" component={PersonalDictionaryScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Licences" component={LicencesScreen} />
    </Stack.Navigator>
  );
}
