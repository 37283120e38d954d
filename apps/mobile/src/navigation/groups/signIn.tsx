import { SignInCodeScreen } from '@/screens/SignInCode/SignInCodeScreen';
import { WelcomeScreen } from '@/screens/Welcome/WelcomeScreen';
import { Stack } from '../Stack';

export type SignInStackParams = {
  Welcome: undefined;
  SignInCode: { email: string; codeSentAt: number };
};

export const signInGroup = (
  <Stack.Group>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
  </Stack.Group>
);
