import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Home: undefined;
  Practice: undefined;
  History: undefined;
  Vocabulary: undefined;
};

/** With no id, the Editor starts an empty draft in the default mode. */
export interface EditorParams {
  /** Opens a draft or a failed essay. */
  essayId?: string;
  /** Starts a draft for a practice task. */
  taskId?: string;
  isTimed?: boolean;
  /** Revises an analysed essay, or resumes the revision of it that is still a draft. */
  parentEssayId?: string;
  /** Reviewed text from the camera, to append once. */
  scannedText?: string;
}

export type StackParamList = {
  Onboarding: undefined;
  SignIn: undefined;
  SignInCode: { email: string };
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Editor: EditorParams | undefined;
  Camera: { remainingLength: number };
  /** Also shows an essay that is being analysed or has failed. */
  Feedback: { essayId: string };
  /** Compares an essay with an earlier analysed version of it. */
  Comparison: { essayId: string };
  Tutor: { essayId?: string; draftMessage?: string } | undefined;
  Task: { taskId: string };
  Puzzle: undefined;
  Mistakes: undefined;
  Stats: undefined;
  Goal: undefined;
  Store: undefined;
  CreditActivity: undefined;
  Settings: undefined;
  PersonalDictionary: undefined;
  Privacy: undefined;
  Backup: undefined;
  About: undefined;
  Licences: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;
