import type { LucideIconData } from "@lucide/icons";
import activity from "@lucide/icons/icons/activity";
import apple from "@lucide/icons/icons/apple";
import baby from "@lucide/icons/icons/baby";
import bandage from "@lucide/icons/icons/bandage";
import bath from "@lucide/icons/icons/bath";
import bed from "@lucide/icons/icons/bed";
import beer from "@lucide/icons/icons/beer";
import bike from "@lucide/icons/icons/bike";
import bookOpen from "@lucide/icons/icons/book-open";
import brain from "@lucide/icons/icons/brain";
import briefcase from "@lucide/icons/icons/briefcase";
import car from "@lucide/icons/icons/car";
import cigarette from "@lucide/icons/icons/cigarette";
import coffee from "@lucide/icons/icons/coffee";
import coins from "@lucide/icons/icons/coins";
import cookie from "@lucide/icons/icons/cookie";
import droplet from "@lucide/icons/icons/droplet";
import dumbbell from "@lucide/icons/icons/dumbbell";
import eye from "@lucide/icons/icons/eye";
import flame from "@lucide/icons/icons/flame";
import flower2 from "@lucide/icons/icons/flower-2";
import footprints from "@lucide/icons/icons/footprints";
import fuel from "@lucide/icons/icons/fuel";
import gamepad2 from "@lucide/icons/icons/gamepad-2";
import glassWater from "@lucide/icons/icons/glass-water";
import graduationCap from "@lucide/icons/icons/graduation-cap";
import headphones from "@lucide/icons/icons/headphones";
import heart from "@lucide/icons/icons/heart";
import heartPulse from "@lucide/icons/icons/heart-pulse";
import house from "@lucide/icons/icons/house";
import languages from "@lucide/icons/icons/languages";
import laptop from "@lucide/icons/icons/laptop";
import milk from "@lucide/icons/icons/milk";
import moon from "@lucide/icons/icons/moon";
import mountain from "@lucide/icons/icons/mountain";
import notebookPen from "@lucide/icons/icons/notebook-pen";
import palette from "@lucide/icons/icons/palette";
import pawPrint from "@lucide/icons/icons/paw-print";
import phone from "@lucide/icons/icons/phone";
import piggyBank from "@lucide/icons/icons/piggy-bank";
import pill from "@lucide/icons/icons/pill";
import plane from "@lucide/icons/icons/plane";
import receipt from "@lucide/icons/icons/receipt";
import ruler from "@lucide/icons/icons/ruler";
import scale from "@lucide/icons/icons/scale";
import scissors from "@lucide/icons/icons/scissors";
import shoppingCart from "@lucide/icons/icons/shopping-cart";
import sprout from "@lucide/icons/icons/sprout";
import star from "@lucide/icons/icons/star";
import stethoscope from "@lucide/icons/icons/stethoscope";
import sun from "@lucide/icons/icons/sun";
import syringe from "@lucide/icons/icons/syringe";
import target from "@lucide/icons/icons/target";
import thermometer from "@lucide/icons/icons/thermometer";
import timer from "@lucide/icons/icons/timer";
import utensils from "@lucide/icons/icons/utensils";
import wallet from "@lucide/icons/icons/wallet";
import washingMachine from "@lucide/icons/icons/washing-machine";
import wine from "@lucide/icons/icons/wine";
import zap from "@lucide/icons/icons/zap";

/** Keyed by the name that a topic stores, in the order of the icon picker. */
const TOPIC_ICONS = {
  timer,
  droplet,
  scale,
  moon,
  pill,
  "heart-pulse": heartPulse,
  thermometer,
  syringe,
  stethoscope,
  brain,
  bandage,
  eye,
  heart,
  bed,
  sun,
  coffee,
  "glass-water": glassWater,
  wine,
  beer,
  apple,
  utensils,
  cookie,
  milk,
  cigarette,
  dumbbell,
  footprints,
  bike,
  mountain,
  "flower-2": flower2,
  flame,
  target,
  "graduation-cap": graduationCap,
  "book-open": bookOpen,
  languages,
  "notebook-pen": notebookPen,
  headphones,
  palette,
  "gamepad-2": gamepad2,
  laptop,
  phone,
  briefcase,
  baby,
  ruler,
  sprout,
  "paw-print": pawPrint,
  receipt,
  wallet,
  "piggy-bank": piggyBank,
  coins,
  "shopping-cart": shoppingCart,
  car,
  fuel,
  plane,
  house,
  zap,
  "washing-machine": washingMachine,
  bath,
  scissors,
  activity,
  star,
};

type TopicIconName = keyof typeof TOPIC_ICONS;

function isTopicIconName(name: string): name is TopicIconName {
  return Object.hasOwn(TOPIC_ICONS, name);
}

export const TOPIC_ICON_NAMES = Object.keys(TOPIC_ICONS).filter(isTopicIconName);
export const DEFAULT_TOPIC_ICON: TopicIconName = "timer";

/** An unknown `name` is the default icon. */
export function getTopicIcon(name: string): LucideIconData {
  return TOPIC_ICONS[isTopicIconName(name) ? name : DEFAULT_TOPIC_ICON];
}
