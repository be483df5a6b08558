import type {ImageRequireSource} from 'react-native';

import basketball from '../../assets/covers/basketball.jpg';
import boxing from '../../assets/covers/boxing.jpg';
import coffeeGathering from '../../assets/covers/coffee-gathering.jpg';
import cycling from '../../assets/covers/cycling.jpg';
import dhowTrip from '../../assets/covers/dhow-trip.jpg';
import fitness from '../../assets/covers/fitness.jpg';
import football from '../../assets/covers/football.jpg';
import kayaking from '../../assets/covers/kayaking.jpg';
import padel from '../../assets/covers/padel.jpg';
import painting from '../../assets/covers/painting.jpg';
import swimming from '../../assets/covers/swimming.jpg';
import trophy from '../../assets/covers/trophy.jpg';
import volleyball from '../../assets/covers/volleyball.jpg';
import yoga from '../../assets/covers/yoga.jpg';
import type {Category, Sport} from '../../services/generated/models';

const COVER_BY_SPORT: Partial<Record<Sport, ImageRequireSource>> = {
  basketball,
  boxing,
  cycling,
  fitness,
  football,
  kayaking,
  padel,
  swimming,
  tennis: padel,
  volleyball,
  yoga,
};

const COVER_BY_CATEGORY: Record<Category, ImageRequireSource> = {
  sports: fitness,
  art: painting,
  trips: dhowTrip,
  social: coffeeGathering,
  classes: yoga,
  tournament: trophy,
};

export function getDefaultCover(category: Category, sport: Sport | null): ImageRequireSource {
  return (sport && COVER_BY_SPORT[sport]) ?? COVER_BY_CATEGORY[category];
}
