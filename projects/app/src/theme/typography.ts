import Bold from '../../assets/fonts/SchibstedGrotesk-Bold.ttf';
import ExtraBold from '../../assets/fonts/SchibstedGrotesk-ExtraBold.ttf';
import Medium from '../../assets/fonts/SchibstedGrotesk-Medium.ttf';
import Regular from '../../assets/fonts/SchibstedGrotesk-Regular.ttf';
import SemiBold from '../../assets/fonts/SchibstedGrotesk-SemiBold.ttf';

export const FONT = {
  regular: 'SchibstedGrotesk-Regular',
  medium: 'SchibstedGrotesk-Medium',
  semiBold: 'SchibstedGrotesk-SemiBold',
  bold: 'SchibstedGrotesk-Bold',
  extraBold: 'SchibstedGrotesk-ExtraBold',
};

export const FONT_ASSETS = {
  [FONT.regular]: Regular,
  [FONT.medium]: Medium,
  [FONT.semiBold]: SemiBold,
  [FONT.bold]: Bold,
  [FONT.extraBold]: ExtraBold,
};

export const TYPE = {
  title: { fontFamily: FONT.extraBold, fontSize: 30, lineHeight: 36, letterSpacing: -0.9 },
  heading: { fontFamily: FONT.extraBold, fontSize: 21, lineHeight: 26, letterSpacing: -0.45 },
  headline: { fontFamily: FONT.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.25 },
  item: { fontFamily: FONT.semiBold, fontSize: 15, lineHeight: 19 },
  body: { fontFamily: FONT.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONT.semiBold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONT.medium, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONT.bold, fontSize: 11, lineHeight: 15, letterSpacing: 0.2 },
};
