import {useAccountLanguageSync} from '../hooks/auth/useAccountLanguageSync';
import {useTicketPrefetch} from '../hooks/bookings/useTicketPrefetch';
import {usePendingPaymentResume} from '../hooks/payments/usePendingPaymentResume';
import {ActivityDetailScreen} from '../screens/activity/ActivityDetailScreen';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {SignUpScreen} from '../screens/auth/SignUpScreen';
import {VerifyCodeScreen} from '../screens/auth/VerifyCodeScreen';
import {WelcomeScreen} from '../screens/auth/WelcomeScreen';
import {TicketScreen} from '../screens/bookings/TicketScreen';
import {CheckoutScreen} from '../screens/checkout/CheckoutScreen';
import {PaymentScreen} from '../screens/checkout/PaymentScreen';
import {useIsSignedIn} from '../store/authStore';
import {usePreferencesStore} from '../store/preferencesStore';
import {ParticipantTabs} from './ParticipantTabs';
import {renderWithSignIn} from './SignInGuard';
import {Stack} from './stack';
import {staffScreens} from './staff/screens';

export function RootNavigator() {
  const isSignedIn = useIsSignedIn();
  const hasPassedWelcome = usePreferencesStore(state => state.hasPassedWelcome);
  useAccountLanguageSync();
  usePendingPaymentResume();
  useTicketPrefetch();

  return (
    <Stack.Navigator
      initialRouteName={isSignedIn || hasPassedWelcome ? 'Tabs' : 'Welcome'}
      screenOptions={{headerShown: false}}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="Tabs" component={ParticipantTabs} />
      <Stack.Screen name="ActivityDetail" component={ActivityDetailScreen} />
      <Stack.Group screenLayout={renderWithSignIn}>
        <Stack.Screen name="Checkout" component={CheckoutScreen} />
        <Stack.Screen name="Payment" component={PaymentScreen} options={{gestureEnabled: false}} />
        <Stack.Screen name="Ticket" component={TicketScreen} />
      </Stack.Group>
      {staffScreens}
    </Stack.Navigator>
  );
}
