import { memo, type ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { ARTWORK_COLORS } from './canvas';
import { HenFigure, type HenFigureProps } from './hen-figure';

const FAR_HILL_PATH = 'M0 304C70 296 110 336 180 339S290 300 360 300V450H0Z';
const NEAR_HILL_PATH = 'M0 338C60 326 120 350 190 349S310 326 360 332V450H0Z';
const GROUND_PATH = 'M0 362C110 354 250 370 360 358V450H0Z';

/** One figure is drawn per bird in care, in this order. */
const HEN_FIGURES: readonly HenFigureProps[] = [
  { transform: 'translate(322 352) scale(-0.95 0.95)', bodyColor: '#B4561F', wingColor: '#8C3C12' },
  { transform: 'translate(88 355) scale(0.66)', bodyColor: '#FFFDF7', wingColor: '#E6D9BF' },
  { transform: 'translate(266 357) scale(0.74)', bodyColor: '#5C5550', wingColor: '#3E3834' },
  { transform: 'translate(226 359) scale(-0.52 0.52)', bodyColor: '#E9B25F', wingColor: '#CE8D35' },
  { transform: 'translate(130 357) scale(-0.5 0.5)', bodyColor: '#8A5A3A', wingColor: '#684026' },
];

function Coop(): ReactNode {
  const { text, red, shell } = ARTWORK_COLORS;
  return (
    <G transform="translate(42 346)" strokeLinecap="round" strokeLinejoin="round">
      <Path d="M-17 -12V0M17 -12V0" stroke={text} strokeWidth={3} />
      <Path d="M-22 -11V-40L0 -58L22 -40V-11Z" fill={red} />
      <Path d="M-27 -37L0 -59L27 -37" fill="none" stroke={text} strokeWidth={4.5} />
      <Path d="M-7 -12V-24a7 7 0 0 1 14 0V-12Z" fill={text} stroke={shell} strokeWidth={2} />
      <Path d="M-7 -11H7L11 4H-11Z" fill={shell} />
      <Path d="M-5 -6H5M-6 -1H6" stroke={ARTWORK_COLORS.emptyRay} strokeWidth={1.5} />
      <Circle cy={-42} r={3.2} fill={shell} />
    </G>
  );
}

/** Draws at least one hen, since a keeper can log eggs without entering any bird. */
export const Landscape = memo(function Landscape({ birdCount }: { birdCount: number }): ReactNode {
  return (
    <G>
      <Path d={FAR_HILL_PATH} fill={ARTWORK_COLORS.farHill} />
      <Path d={NEAR_HILL_PATH} fill={ARTWORK_COLORS.nearHill} />
      <Path d={GROUND_PATH} fill={ARTWORK_COLORS.ground} />
      <Coop />
      {HEN_FIGURES.slice(0, Math.max(1, birdCount)).map((figure) => (
        <HenFigure key={figure.transform} {...figure} />
      ))}
    </G>
  );
});
