import {ActivityEditorScreen} from '../../screens/activityEditor/ActivityEditorScreen';
import {CoachEditorScreen} from '../../screens/coachEditor/CoachEditorScreen';
import {renderWithSignIn} from '../SignInGuard';
import {Stack} from '../stack';

export const staffScreens = (
  <Stack.Group screenLayout={renderWithSignIn}>
    <Stack.Screen name="ActivityEditor" component={ActivityEditorScreen} />
    <Stack.Screen name="CoachEditor" component={CoachEditorScreen} />
  </Stack.Group>
);
