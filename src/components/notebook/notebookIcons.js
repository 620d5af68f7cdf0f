import Baby from 'lucide-react-native/icons/baby';
import Bike from 'lucide-react-native/icons/bike';
import BookOpen from 'lucide-react-native/icons/book-open';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Camera from 'lucide-react-native/icons/camera';
import Car from 'lucide-react-native/icons/car';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Coffee from 'lucide-react-native/icons/coffee';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Gift from 'lucide-react-native/icons/gift';
import Globe from 'lucide-react-native/icons/globe';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Guitar from 'lucide-react-native/icons/guitar';
import Handshake from 'lucide-react-native/icons/handshake';
import Headphones from 'lucide-react-native/icons/headphones';
import Heart from 'lucide-react-native/icons/heart';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Inbox from 'lucide-react-native/icons/inbox';
import KeyRound from 'lucide-react-native/icons/key-round';
import Landmark from 'lucide-react-native/icons/landmark';
import Laptop from 'lucide-react-native/icons/laptop';
import Leaf from 'lucide-react-native/icons/leaf';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Mountain from 'lucide-react-native/icons/mountain';
import Notebook from 'lucide-react-native/icons/notebook';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Palette from 'lucide-react-native/icons/palette';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Phone from 'lucide-react-native/icons/phone';
import Plane from 'lucide-react-native/icons/plane';
import Presentation from 'lucide-react-native/icons/presentation';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Rocket from 'lucide-react-native/icons/rocket';
import Scissors from 'lucide-react-native/icons/scissors';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Sofa from 'lucide-react-native/icons/sofa';
import Sprout from 'lucide-react-native/icons/sprout';
import Star from 'lucide-react-native/icons/star';
import Tent from 'lucide-react-native/icons/tent';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import Wallet from 'lucide-react-native/icons/wallet';
import Wrench from 'lucide-react-native/icons/wrench';

/** Components by the Lucide name that a notebook stores. */
export const NOTEBOOK_ICONS = {
  baby: Baby,
  bike: Bike,
  'book-open': BookOpen,
  briefcase: Briefcase,
  camera: Camera,
  car: Car,
  clapperboard: Clapperboard,
  coffee: Coffee,
  dumbbell: Dumbbell,
  'file-text': FileText,
  flag: Flag,
  'gamepad-2': Gamepad2,
  gift: Gift,
  globe: Globe,
  'graduation-cap': GraduationCap,
  guitar: Guitar,
  handshake: Handshake,
  headphones: Headphones,
  heart: Heart,
  'heart-pulse': HeartPulse,
  inbox: Inbox,
  'key-round': KeyRound,
  landmark: Landmark,
  laptop: Laptop,
  leaf: Leaf,
  lightbulb: Lightbulb,
  'list-checks': ListChecks,
  mountain: Mountain,
  notebook: Notebook,
  'notebook-pen': NotebookPen,
  palette: Palette,
  'party-popper': PartyPopper,
  'paw-print': PawPrint,
  phone: Phone,
  plane: Plane,
  presentation: Presentation,
  'receipt-text': ReceiptText,
  rocket: Rocket,
  scissors: Scissors,
  shirt: Shirt,
  'shopping-cart': ShoppingCart,
  sofa: Sofa,
  sprout: Sprout,
  star: Star,
  tent: Tent,
  trophy: Trophy,
  users: Users,
  utensils: Utensils,
  wallet: Wallet,
  wrench: Wrench,
};
