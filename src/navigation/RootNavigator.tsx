import {useAccountLanguageSync} from '../hooks/auth/useAccountLanguageSync';
import {useTicketPrefetch} from '../hooks/bookings/useTicketPrefetch';
import {useNotifications} from '../hooks/notifications/useNotifications';
import {usePendingPaymentResume} from '../hooks/payments/usePendingPaymentResume';
import {ActivityDetailScreen} from '../screens/activity/ActivityDetailScreen';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {SignUpScreen} from '../screens/auth/SignUpScreen';
import {VerifyCodeScreen} from '../screens/auth/VerifyCodeScreen';
import {WelcomeScreen} from '../screens/auth/WelcomeScreen';
import {TicketScreen} from '../screens/bookings/TicketScreen';
import {CheckoutScreen} from '../screens/checkout/CheckoutScreen';
import {PackageCheckoutScreen} from '../screens/checkout/PackageCheckoutScreen';
import {PaymentScreen} from '../screens/checkout/PaymentScreen';
import {WaitlistOfferScreen} from '../screens/checkout/WaitlistOfferScreen';
import {CoachesScreen} from '../screens/coaches/CoachesScreen';
import {CoachProfileScreen} from '../screens/coaches/CoachProfileScreen';
import {FavouritesScreen} from '../screens/favourites/FavouritesScreen';
import {InboxScreen} from '../screens/inbox/InboxScreen';
import {CreditHistoryScreen} from '../screens/packages/CreditHistoryScreen';
import {EndedPackagesScreen} from '../screens/packages/EndedPackagesScreen';
import {PaymentHistoryScreen} from '../screens/payments/PaymentHistoryScreen';
import {ReceiptScreen} from '../screens/payments/ReceiptScreen';
import {RegistrationScreen} from '../screens/tournaments/RegistrationScreen';
import {TeamScreen} from '../screens/tournaments/TeamScreen';
import {useIsSignedIn} from '../store/authStore';
import {usePreferencesStore} from '../store/preferencesStore';
import {accountScreens} from './account/screens';
import {ParticipantTabs} from './ParticipantTabs';
import {renderWithSignIn} from './SignInGuard';
import {Stack} from './stack';
import {staffScreens} from './staff/screens';
import {useHomeRouteName} from './staff/useHomeRouteName';

export function RootNavigator() {
  const isSignedIn = useIsSignedIn();
  const hasPassedWelcome = usePreferencesStore(state => state.hasPassedWelcome);
  const homeRouteName = useHomeRouteName();
  useAccountLanguageSync();
  useNotifications();
  usePendingPaymentResume();
  useTicketPrefetch();

  return (
    <Stack.Navigator
      initialRouteName={isSignedIn || hasPassedWelcome ? homeRouteName : 'Welcome'}
      screenOptions={{headerShown: false}}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="Tabs" component={ParticipantTabs} />
      <Stack.Screen name="ActivityDetail" component={ActivityDetailScreen} />
      <Stack.Screen name="Coaches" component={CoachesScreen} />
      <Stack.Screen name="CoachProfile" component={CoachProfileScreen} />
      <Stack.Group screenLayout={renderWithSignIn}>
        <Stack.Screen name="Favourites" component={FavouritesScreen} />
        <Stack.Screen name="Inbox" component={InboxScreen} />
        <Stack.Screen name="Registration" component={RegistrationScreen} />
        <Stack.Screen name="Checkout" component={CheckoutScreen} />
        <Stack.Screen name="WaitlistOffer" component={WaitlistOfferScreen} />
        <Stack.Screen name="Payment" component={PaymentScreen} options={{gestureEnabled: false}} />
        <Stack.Screen name="Ticket" component={TicketScreen} />
        <Stack.Screen name="Team" component={TeamScreen} />
        <Stack.Screen name="PackageCheckout" component={PackageCheckoutScreen} />
        <Stack.Screen name="EndedPackages" component={EndedPackagesScreen} />
        <Stack.Screen name="CreditHistory" component={CreditHistoryScreen} />
        <Stack.Screen name="PaymentHistory" component={PaymentHistoryScreen} />
        <Stack.Screen name="Receipt" component={ReceiptScreen} />
      </Stack.Group>
      {accountScreens}
      {staffScreens}
    </Stack.Navigator>
  );
}
