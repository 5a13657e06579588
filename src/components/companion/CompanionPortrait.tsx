import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { HeroCard } from '../common/HeroCard';
import { ThemedText } from '../common/ThemedText';
import { AnimatedCompanion } from './AnimatedCompanion';
import type { AppearanceProps } from './useAppearance';

interface Props extends AppearanceProps {
  eyebrow?: string;
  title: string;
  message: string;
}

const LONG_TITLE_LENGTH = 24;

/** The companion above a title, for the screens that open with it. */
export const CompanionPortrait = ({
  eyebrow,
  title,
  message,
  ...appearanceProps
}: Props): ReactNode => {
  const { height } = useWindowDimensions();
  return (
    <HeroCard direction="column">
      <AnimatedCompanion {...appearanceProps} size={Math.min(height * 0.17, 150)} />
      {eyebrow && (
        <ThemedText variant="caption" color="onHeroMuted" isCentered>
          {eyebrow}
        </ThemedText>
      )}
      <ThemedText
        variant={title.length > LONG_TITLE_LENGTH ? 'title' : 'display'}
        color="onHero"
        role="heading"
        isCentered
      >
        {title}
      </ThemedText>
      <ThemedText color="onHero" isCentered>
        {message}
      </ThemedText>
    </HeroCard>
  );
};
