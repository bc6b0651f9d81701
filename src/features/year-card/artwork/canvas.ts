import { LIGHT_COLORS } from '@/ui/theme';

/** The artwork's coordinate system. Its 4:5 ratio is the tallest that social feeds show uncropped. */
export const CANVAS = { width: 360, height: 450 };
export const SUN_CENTER = { x: 180, y: 204 };

/** The shared image is the same in both color schemes. */
export const ARTWORK_COLORS = {
  sky: '#FCEBC6',
  glow: '#FFF8E8',
  text: LIGHT_COLORS.text,
  accent: LIGHT_COLORS.accent,
  yolk: LIGHT_COLORS.primary,
  shell: LIGHT_COLORS.eggShell,
  ray: '#E3921A',
  emptyRay: '#E6CFA0',
  farHill: '#C3CE96',
  nearHill: '#8DAA6B',
  ground: '#24492F',
  groundText: '#D5E2C3',
  red: '#C2402A',
};
