import type { LucideIcon } from 'lucide-react-native';
import baby from 'lucide-react-native/icons/baby';
import basket from 'lucide-react-native/icons/shopping-basket';
import bike from 'lucide-react-native/icons/bike';
import bolt from 'lucide-react-native/icons/zap';
import book from 'lucide-react-native/icons/book-open';
import briefcase from 'lucide-react-native/icons/briefcase-business';
import car from 'lucide-react-native/icons/car';
import coffee from 'lucide-react-native/icons/coffee';
import coins from 'lucide-react-native/icons/coins';
import dumbbell from 'lucide-react-native/icons/dumbbell';
import film from 'lucide-react-native/icons/film';
import gift from 'lucide-react-native/icons/gift';
import heart from 'lucide-react-native/icons/heart-pulse';
import house from 'lucide-react-native/icons/house';
import landmark from 'lucide-react-native/icons/landmark';
import laptop from 'lucide-react-native/icons/laptop';
import music from 'lucide-react-native/icons/music';
import paw from 'lucide-react-native/icons/paw-print';
import phone from 'lucide-react-native/icons/smartphone';
import piggy from 'lucide-react-native/icons/piggy-bank';
import plane from 'lucide-react-native/icons/plane';
import school from 'lucide-react-native/icons/graduation-cap';
import scissors from 'lucide-react-native/icons/scissors';
import shapes from 'lucide-react-native/icons/shapes';
import shield from 'lucide-react-native/icons/shield';
import shirt from 'lucide-react-native/icons/shirt';
import train from 'lucide-react-native/icons/tram-front';
import utensils from 'lucide-react-native/icons/utensils';
import wifi from 'lucide-react-native/icons/wifi';
import wine from 'lucide-react-native/icons/wine';
import { StyleSheet, View } from 'react-native';
import { useColors } from './theme';

const GLYPHS: Record<string, LucideIcon> = {
  house,
  basket,
  utensils,
  coffee,
  wine,
  train,
  car,
  bike,
  plane,
  bolt,
  wifi,
  phone,
  heart,
  dumbbell,
  scissors,
  shirt,
  gift,
  film,
  music,
  book,
  school,
  baby,
  paw,
  shield,
  landmark,
  briefcase,
  laptop,
  coins,
  piggy,
  shapes,
};

/** No amber or red, which are kept for warnings. A white glyph has 3:1 contrast or more on each. */
const FILLS: Record<string, string> = {
  blue: '#2478E8',
  cyan: '#0C93B8',
  teal: '#0F9488',
  green: '#2A9D4E',
  olive: '#7C8F1F',
  brown: '#9C7148',
  pink: '#DB4C93',
  purple: '#9B51D9',
  indigo: '#5B5BD6',
  gray: '#7C7C86',
};

export const TILE_ICONS = Object.keys(GLYPHS);
export const TILE_COLORS = Object.keys(FILLS);

export interface TileLook {
  icon: string;
  color: string;
}

/** For the moment between a row's arrival and its category's. */
export const PLAIN_LOOK: TileLook = { icon: 'shapes', color: 'gray' };

export function tileFill(color: string): string | undefined {
  return FILLS[color] ?? FILLS.gray;
}

export function CategoryTile({ look, size = 36 }: { look: TileLook; size?: number }) {
  const Glyph = GLYPHS[look.icon] ?? shapes;
  const shape = {
    width: size,
    height: size,
    borderRadius: size * 0.26,
    backgroundColor: tileFill(look.color),
  };
  return (
    <View aria-hidden style={[styles.tile, shape]}>
      <Glyph size={size * 0.56} color={useColors().onFill} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
