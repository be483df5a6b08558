import bell from '../../assets/illustrations/bell.png';
import calendar from '../../assets/illustrations/calendar.png';
import camera from '../../assets/illustrations/camera.png';
import chart from '../../assets/illustrations/chart.png';
import clipboard from '../../assets/illustrations/clipboard.png';
import fire from '../../assets/illustrations/fire.png';
import gift from '../../assets/illustrations/gift.png';
import heart from '../../assets/illustrations/heart.png';
import hourglass from '../../assets/illustrations/hourglass.png';
import offline from '../../assets/illustrations/offline.png';
import search from '../../assets/illustrations/search.png';
import ticket from '../../assets/illustrations/ticket.png';
import trophy from '../../assets/illustrations/trophy.png';
import warning from '../../assets/illustrations/warning.png';

export const ILLUSTRATIONS = {
  bell,
  calendar,
  camera,
  chart,
  clipboard,
  fire,
  gift,
  heart,
  hourglass,
  offline,
  search,
  ticket,
  trophy,
  warning,
};

export type IllustrationName = keyof typeof ILLUSTRATIONS;
