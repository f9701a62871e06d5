import type { TextStyle } from 'react-native';
import { human } from 'react-native-typography';

const fonts = {
  regular: 'Roboto-Regular',
  medium: 'Roboto-Medium',
  semiBold: 'Roboto-SemiBold',
  bold: 'Roboto-Bold',
};

const inRoboto = ({ fontSize, lineHeight }: TextStyle, fontFamily: string): TextStyle => ({
  fontSize,
  lineHeight,
  fontFamily,
});

export const typography = {
  price: inRoboto(human.largeTitleObject, fonts.bold),
  headline: inRoboto({ fontSize: 24, lineHeight: 30 }, fonts.bold),
  section: inRoboto(human.title3Object, fonts.semiBold),
  title: inRoboto(human.calloutObject, fonts.semiBold),
  label: inRoboto(human.calloutObject, fonts.regular),
  body: inRoboto(human.subheadObject, fonts.regular),
  bodyStrong: inRoboto(human.subheadObject, fonts.medium),
  detail: inRoboto(human.footnoteObject, fonts.regular),
  detailStrong: inRoboto(human.footnoteObject, fonts.medium),
  caption: inRoboto(human.caption1Object, fonts.regular),
  tag: inRoboto(human.caption1Object, fonts.bold),
};

export type TextVariant = keyof typeof typography;
