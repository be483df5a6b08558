import calendar from '../../assets/illustrations/calendar.png';
import clipboard from '../../assets/illustrations/clipboard.png';
import gift from '../../assets/illustrations/gift.png';
import heart from '../../assets/illustrations/heart.png';
import hourglass from '../../assets/illustrations/hourglass.png';
import offline from '../../assets/illustrations/offline.png';
import search from '../../assets/illustrations/search.png';
import ticket from '../../assets/illustrations/ticket.png';
import warning from '../../assets/illustrations/warning.png';

export const ILLUSTRATIONS = {
  calendar,
  clipboard,
  gift,
  heart,
  hourglass,
  offline,
  search,
  ticket,
  warning,
};

export type IllustrationName = keyof typeof ILLUSTRATIONS;
