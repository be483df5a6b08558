import {ActivityEditorScreen} from '../../screens/activityEditor/ActivityEditorScreen';
import {CoachEditorScreen} from '../../screens/coachEditor/CoachEditorScreen';
import {StaffActivityScreen} from '../../screens/staff/catalog/StaffActivityScreen';
import {ChooseActivityScreen} from '../../screens/staff/sessions/ChooseActivityScreen';
import {EditSessionScreen} from '../../screens/staff/sessions/EditSessionScreen';
import {NewSessionScreen} from '../../screens/staff/sessions/NewSessionScreen';
import {StaffSessionScreen} from '../../screens/staff/sessions/StaffSessionScreen';
import {UsersScreen} from '../../screens/staff/users/UsersScreen';
import {Stack} from '../stack';
import {renderForStaff} from './StaffGuard';
import {StaffTabs} from './StaffTabs';

export const staffScreens = (
  <Stack.Group screenLayout={renderForStaff}>
    <Stack.Screen name="StaffTabs" component={StaffTabs} />
    <Stack.Screen name="StaffActivity" component={StaffActivityScreen} />
    <Stack.Screen name="ActivityEditor" component={ActivityEditorScreen} />
    <Stack.Screen name="CoachEditor" component={CoachEditorScreen} />
    <Stack.Screen name="ChooseActivity" component={ChooseActivityScreen} />
    <Stack.Screen name="NewSession" component={NewSessionScreen} />
    <Stack.Screen name="StaffSession" component={StaffSessionScreen} />
    <Stack.Screen name="EditSession" component={EditSessionScreen} />
    <Stack.Screen name="Users" component={UsersScreen} />
  </Stack.Group>
);
