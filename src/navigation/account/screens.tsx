import {AboutScreen} from '../../screens/account/AboutScreen';
import {ChangeContactScreen} from '../../screens/account/ChangeContactScreen';
import {DeleteAccountScreen} from '../../screens/account/DeleteAccountScreen';
import {PersonalDetailsScreen} from '../../screens/account/PersonalDetailsScreen';
import {VerifyContactScreen} from '../../screens/account/VerifyContactScreen';
import {renderWithSignIn} from '../SignInGuard';
import {Stack} from '../stack';

export const accountScreens = (
  <>
    <Stack.Group screenLayout={renderWithSignIn}>
      <Stack.Screen name="PersonalDetails" component={PersonalDetailsScreen} />
      <Stack.Screen name="ChangeContact" component={ChangeContactScreen} />
      <Stack.Screen name="VerifyContact" component={VerifyContactScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack.Group>
    <Stack.Screen name="About" component={AboutScreen} />
  </>
);
