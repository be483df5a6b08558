import {i18next} from '../../i18n';
import {buildSession, buildTournament} from '../../testing/builders';
import {describeAvailability, formatOfferPrice} from './offerLabels';

const FULL_ROLE = {feeFils: 8000, isOpen: true, capacity: 8, spotsLeft: 0};
const CLOSED_ROLE = {...FULL_ROLE, isOpen: false};

beforeEach(() => i18next.changeLanguage('en'));

it.each([
  ['3 team places left', {}],
  ['6 player places left', {team: FULL_ROLE}],
  ['6 supporter places left', {team: FULL_ROLE, player: CLOSED_ROLE}],
  ['Full', {team: CLOSED_ROLE, player: FULL_ROLE, supporter: FULL_ROLE}],
  ['Registration closed', {team: CLOSED_ROLE, player: CLOSED_ROLE, supporter: CLOSED_ROLE}],
])('describes a tournament as "%s"', (expectedLabel, roles) => {
  const session = buildSession({tournament: buildTournament(roles)});

  expect(describeAvailability(session).label).toBe(expectedLabel);
});

it.each([
  [/^From KWD\s1\.500/, {}],
  [/^KWD\s1\.500/, {team: CLOSED_ROLE, player: CLOSED_ROLE}],
])('formats the lowest fee as %s', (expectedPattern, roles) => {
  const session = buildSession({priceFils: 1500, tournament: buildTournament(roles)});

  expect(formatOfferPrice(session)).toMatch(expectedPattern);
});
