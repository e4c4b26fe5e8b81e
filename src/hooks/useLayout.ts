import { useWindowDimensions } from 'react-native';
import { size } from '../constants/theme';

interface Layout {
  width: number;
  height: number;
  /** Room for the side rail. A phone on its side is `short`, never `wide`. */
  wide: boolean;
  landscape: boolean;
  /** Two phone-wide columns fit side by side. */
  twoColumns: boolean;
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
    twoColumns: width >= (width > height ? size.readingWidth : size.wideFrom),
    narrow: width < 375,
    short,
  };
}
