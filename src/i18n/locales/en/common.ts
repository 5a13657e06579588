export const common = {
  common: { appName: 'Vowfire', dayOfTerm: 'day {{day}} of {{term}}' },
  vowTitles: {
    sweets: 'No sweets',
    cigarettes: 'No cigarettes',
    scrolling: 'No late-night scrolling',
    lateCoffee: 'No late coffee',
  },
  stages: {
    spark: 'Spark',
    flicker: 'Flicker',
    flame: 'Flame',
    bonfire: 'Bonfire',
    beacon: 'Beacon',
  },
} as const;
