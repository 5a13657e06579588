import type { Topic } from '../../domain/schemas';
import type { IconName } from '../common/Icon';

export const TOPIC_ICONS: Record<Topic, IconName> = {
  sweets: 'ice-cream-outline',
  cigarettes: 'logo-no-smoking',
  scrolling: 'phone-portrait-outline',
  lateCoffee: 'cafe-outline',
  custom: 'create-outline',
};
