import type { ReactElement } from 'react';
import { SvgWidget } from 'react-native-android-widget';
import {
  drawCompanionSvg,
  type CompanionAppearance,
} from '../../components/companion/companionArt';

interface Props {
  appearance: CompanionAppearance;
  size: number;
}

export const WidgetCompanion = ({ appearance, size }: Props): ReactElement => (
  <SvgWidget svg={drawCompanionSvg(appearance)} style={{ width: size, height: size }} />
);
