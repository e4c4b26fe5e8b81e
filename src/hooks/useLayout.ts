import { useWindowDimensions } from 'react-native';
import { size } from '../constants/theme';

interface Layout {
  width: number;
  height: number;
  /** Room for the side rail and two columns. A phone on its side is `short`, never `wide`. */
  wide: boolean;
  landscape: boolean;
  /** The smallest phones, where a row of controls has to give something up. */
  narrow: boolean;
  short: boolean;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const short = height < 480;
  return {
    width,
    height,
    wide: width >= size.wideFrom && !short,
    landscape: width > height,
    narrow: width < 375,
    short,
  };
}
