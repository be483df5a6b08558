import {ActivityEditorScreen} from '../../screens/activityEditor/ActivityEditorScreen';
import {ScannerScreen} from '../../screens/checkIn/ScannerScreen';
import {StaffRosterScreen} from '../../screens/checkIn/StaffRosterScreen';
import {CoachEditorScreen} from '../../screens/coachEditor/CoachEditorScreen';
import {CoachRosterScreen} from '../../screens/coachRoster/CoachRosterScreen';
import {StaffActivityScreen} from '../../screens/staff/catalog/StaffActivityScreen';
import {PackageEditorScreen} from '../../screens/staff/packages/PackageEditorScreen';
import {AuditLogScreen} from '../../screens/staff/reports/AuditLogScreen';
import {AttentionScreen} from '../../screens/staff/sales/AttentionScreen';
import {SalesScreen} from '../../screens/staff/sales/SalesScreen';
import {SessionBookingsScreen} from '../../screens/staff/sales/SessionBookingsScreen';
import {StaffBookingScreen} from '../../screens/staff/sales/StaffBookingScreen';
import {StaffPaymentScreen} from '../../screens/staff/sales/StaffPaymentScreen';
import {ChooseActivityScreen} from '../../screens/staff/sessions/ChooseActivityScreen';
import {EditSessionScreen} from '../../screens/staff/sessions/EditSessionScreen';
import {NewSessionScreen} from '../../screens/staff/sessions/NewSessionScreen';
import {StaffSessionScreen} from '../../screens/staff/sessions/StaffSessionScreen';
import {UsersScreen} from '../../screens/staff/users/UsersScreen';
import {renderWithSignIn} from '../SignInGuard';
import {Stack} from '../stack';
import {renderForStaff} from './StaffGuard';
import {StaffTabs} from './StaffTabs';

export const staffScreens = (
  <>
    <Stack.Group screenLayout={renderForStaff}>
      <Stack.Screen name="StaffTabs" component={StaffTabs} />
      <Stack.Screen name="StaffActivity" component={StaffActivityScreen} />
      <Stack.Screen name="ActivityEditor" component={ActivityEditorScreen} />
      <Stack.Screen name="CoachEditor" component={CoachEditorScreen} />
      <Stack.Screen name="ChooseActivity" component={ChooseActivityScreen} />
      <Stack.Screen name="NewSession" component={NewSessionScreen} />
      <Stack.Screen name="StaffSession" component={StaffSessionScreen} />
      <Stack.Screen name="EditSession" component={EditSessionScreen} />
      <Stack.Screen name="PackageEditor" component={PackageEditorScreen} />
      <Stack.Screen name="SessionBookings" component={SessionBookingsScreen} />
      <Stack.Screen name="Sales" component={SalesScreen} />
      <Stack.Screen name="Attention" component={AttentionScreen} />
      <Stack.Screen name="StaffBooking" component={StaffBookingScreen} />
      <Stack.Screen name="StaffPayment" component={StaffPaymentScreen} />
      <Stack.Screen name="Users" component={UsersScreen} />
      <Stack.Screen name="AuditLog" component={AuditLogScreen} />
      <Stack.Screen name="Scanner" component={ScannerScreen} />
      <Stack.Screen name="StaffRoster" component={StaffRosterScreen} />
    </Stack.Group>
    <Stack.Screen name="CoachRoster" component={CoachRosterScreen} layout={renderWithSignIn} />
  </>
);
