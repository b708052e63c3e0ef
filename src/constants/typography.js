import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { NotoSansArabic_400Regular } from '@expo-google-fonts/noto-sans-arabic/400Regular';
import { NotoSansArabic_600SemiBold } from '@expo-google-fonts/noto-sans-arabic/600SemiBold';
import { NotoSansThai_400Regular } from '@expo-google-fonts/noto-sans-thai/400Regular';
import { NotoSansThai_600SemiBold } from '@expo-google-fonts/noto-sans-thai/600SemiBold';

export const FONT_ASSETS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  NotoSansArabic_400Regular,
  NotoSansArabic_600SemiBold,
  NotoSansThai_400Regular,
  NotoSansThai_600SemiBold,
};

function createTwoWeightFont(regular, semibold) {
  return {
    regular: { fontFamily: regular },
    medium: { fontFamily: regular },
    semibold: { fontFamily: semibold },
    bold: { fontFamily: semibold },
  };
}

/** Text styles by script and weight. */
export const FONTS = {
  latin: {
    regular: { fontFamily: 'Inter_400Regular' },
    medium: { fontFamily: 'Inter_500Medium' },
    semibold: { fontFamily: 'Inter_600SemiBold' },
    bold: { fontFamily: 'Inter_700Bold' },
  },
  arabic: createTwoWeightFont('NotoSansArabic_400Regular', 'NotoSansArabic_600SemiBold'),
  thai: createTwoWeightFont('NotoSansThai_400Regular', 'NotoSansThai_600SemiBold'),
  system: {
    regular: { fontWeight: '400' },
    medium: { fontWeight: '500' },
    semibold: { fontWeight: '600' },
    bold: { fontWeight: '700' },
  },
};

/** Arabic and Thai marks extend above and below a Latin line. */
export const LINE_HEIGHT_RATIOS = { latin: 1.35, arabic: 1.65, thai: 1.55, system: 1.4 };

export const TEXT_VARIANTS = {
  display: { size: 32, weight: 'bold' },
  title: { size: 24, weight: 'bold' },
  headline: { size: 20, weight: 'bold' },
  heading: { size: 18, weight: 'bold' },
  section: { size: 16, weight: 'semibold' },
  body: { size: 15, weight: 'regular' },
  label: { size: 14, weight: 'medium' },
  secondary: { size: 13, weight: 'regular' },
  caption: { size: 12, weight: 'regular' },
  micro: { size: 11, weight: 'medium' },
};

export const MAX_FONT_SCALE = 1.6;

/** Figures share rows of fixed columns, so they scale less than prose. */
export const MAX_FIGURE_SCALE = 1.2;

/** Screen titles, tabs and pills sit side by side on one line, so they scale least. */
export const MAX_CONTROL_SCALE = 1.1;

export const FIGURE_STYLE = { fontVariant: ['tabular-nums'], writingDirection: 'ltr' };

/** A view style that keeps prices and charts unmirrored in Arabic. */
export const LEFT_TO_RIGHT = { direction: 'ltr' };
