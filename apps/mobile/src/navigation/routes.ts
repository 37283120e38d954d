import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import {
  type CompositeScreenProps,
  type NavigatorScreenParams,
  useNavigation,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { DiaryStackParams, DiaryTabParams } from './groups/diary';
import type { PantryStackParams } from './groups/pantry';
import type { PatternsStackParams } from './groups/patterns';
import type { ProfileStackParams } from './groups/profile';
import type { RecipesStackParams, RecipesTabParams } from './groups/recipes';
import type { ScanStackParams, ScanTabParams } from './groups/scan';
import type { SignInStackParams } from './groups/signIn';
import type { VenuesStackParams, VenuesTabParams } from './groups/venues';

export type TabParams = DiaryTabParams & ScanTabParams & VenuesTabParams & RecipesTabParams;

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
} & SignInStackParams &
  DiaryStackParams &
  ScanStackParams &
  RecipesStackParams &
  PantryStackParams &
  VenuesStackParams &
  PatternsStackParams &
  ProfileStackParams;

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  StackScreenProps<'Tabs'>
>;

/** To reach a tab, call `popTo('Tabs', { screen })`: `navigate` would push a second tab navigator. */
export function useAppNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}
