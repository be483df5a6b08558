import Add from 'iconsax-react-nativejs/dist/esm/Add';
import ArrowDown2 from 'iconsax-react-nativejs/dist/esm/ArrowDown2';
import ArrowLeft2 from 'iconsax-react-nativejs/dist/esm/ArrowLeft2';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import Brush2 from 'iconsax-react-nativejs/dist/esm/Brush2';
import Cake from 'iconsax-react-nativejs/dist/esm/Cake';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import CalendarAdd from 'iconsax-react-nativejs/dist/esm/CalendarAdd';
import Call from 'iconsax-react-nativejs/dist/esm/Call';
import Camera from 'iconsax-react-nativejs/dist/esm/Camera';
import Card from 'iconsax-react-nativejs/dist/esm/Card';
import CardReceive from 'iconsax-react-nativejs/dist/esm/CardReceive';
import Cards from 'iconsax-react-nativejs/dist/esm/Cards';
import Category from 'iconsax-react-nativejs/dist/esm/Category';
import Chart from 'iconsax-react-nativejs/dist/esm/Chart';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import CloudCross from 'iconsax-react-nativejs/dist/esm/CloudCross';
import Coffee from 'iconsax-react-nativejs/dist/esm/Coffee';
import Crown from 'iconsax-react-nativejs/dist/esm/Crown';
import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import DocumentDownload from 'iconsax-react-nativejs/dist/esm/DocumentDownload';
import DocumentText from 'iconsax-react-nativejs/dist/esm/DocumentText';
import Dribbble from 'iconsax-react-nativejs/dist/esm/Dribbble';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import ExportCurve from 'iconsax-react-nativejs/dist/esm/ExportCurve';
import Eye from 'iconsax-react-nativejs/dist/esm/Eye';
import EyeSlash from 'iconsax-react-nativejs/dist/esm/EyeSlash';
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import Flash from 'iconsax-react-nativejs/dist/esm/Flash';
import GalleryAdd from 'iconsax-react-nativejs/dist/esm/GalleryAdd';
import Gift from 'iconsax-react-nativejs/dist/esm/Gift';
import Global from 'iconsax-react-nativejs/dist/esm/Global';
import Headphone from 'iconsax-react-nativejs/dist/esm/Headphone';
import Heart from 'iconsax-react-nativejs/dist/esm/Heart';
import Home2 from 'iconsax-react-nativejs/dist/esm/Home2';
import InfoCircle from 'iconsax-react-nativejs/dist/esm/InfoCircle';
import Keyboard from 'iconsax-react-nativejs/dist/esm/Keyboard';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import Lock from 'iconsax-react-nativejs/dist/esm/Lock';
import LogoutCurve from 'iconsax-react-nativejs/dist/esm/LogoutCurve';
import Man from 'iconsax-react-nativejs/dist/esm/Man';
import Minus from 'iconsax-react-nativejs/dist/esm/Minus';
import Moon from 'iconsax-react-nativejs/dist/esm/Moon';
import Notification from 'iconsax-react-nativejs/dist/esm/Notification';
import People from 'iconsax-react-nativejs/dist/esm/People';
import Profile from 'iconsax-react-nativejs/dist/esm/Profile';
import ProfileAdd from 'iconsax-react-nativejs/dist/esm/ProfileAdd';
import ReceiptText from 'iconsax-react-nativejs/dist/esm/ReceiptText';
import RefreshCircle from 'iconsax-react-nativejs/dist/esm/RefreshCircle';
import Repeat from 'iconsax-react-nativejs/dist/esm/Repeat';
import Scan from 'iconsax-react-nativejs/dist/esm/Scan';
import ScanBarcode from 'iconsax-react-nativejs/dist/esm/ScanBarcode';
import SearchNormal1 from 'iconsax-react-nativejs/dist/esm/SearchNormal1';
import Setting4 from 'iconsax-react-nativejs/dist/esm/Setting4';
import ShieldTick from 'iconsax-react-nativejs/dist/esm/ShieldTick';
import Ship from 'iconsax-react-nativejs/dist/esm/Ship';
import Sms from 'iconsax-react-nativejs/dist/esm/Sms';
import Teacher from 'iconsax-react-nativejs/dist/esm/Teacher';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import Ticket from 'iconsax-react-nativejs/dist/esm/Ticket';
import TicketStar from 'iconsax-react-nativejs/dist/esm/TicketStar';
import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import Warning2 from 'iconsax-react-nativejs/dist/esm/Warning2';
import Woman from 'iconsax-react-nativejs/dist/esm/Woman';

export const ICONS = {
  add: Add,
  back: ArrowLeft2,
  ball: Dribbble,
  bell: Notification,
  brush: Brush2,
  cake: Cake,
  calendar: Calendar,
  calendarAdd: CalendarAdd,
  camera: Camera,
  card: Card,
  cards: Cards,
  chart: Chart,
  checkCircle: TickCircle,
  clock: Clock,
  closeCircle: CloseCircle,
  coffee: Coffee,
  credit: TicketStar,
  crown: Crown,
  document: DocumentText,
  download: DocumentDownload,
  edit: Edit2,
  expand: ArrowDown2,
  eye: Eye,
  eyeOff: EyeSlash,
  filters: Setting4,
  flag: Flag,
  flash: Flash,
  forward: ArrowRight2,
  gift: Gift,
  globe: Global,
  grid: Category,
  heart: Heart,
  home: Home2,
  imageAdd: GalleryAdd,
  info: InfoCircle,
  keyboard: Keyboard,
  location: Location,
  lock: Lock,
  mail: Sms,
  man: Man,
  minus: Minus,
  moon: Moon,
  offline: CloudCross,
  people: People,
  phone: Call,
  qrCode: ScanBarcode,
  receipt: ReceiptText,
  refresh: RefreshCircle,
  refund: CardReceive,
  repeat: Repeat,
  scan: Scan,
  search: SearchNormal1,
  share: ExportCurve,
  shield: ShieldTick,
  ship: Ship,
  signOut: LogoutCurve,
  support: Headphone,
  teacher: Teacher,
  ticket: Ticket,
  timer: Timer1,
  trash: Trash,
  trophy: Cup,
  user: Profile,
  userAdd: ProfileAdd,
  warning: Warning2,
  woman: Woman,
};

export type IconName = keyof typeof ICONS;
