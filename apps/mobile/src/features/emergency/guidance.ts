import type { IconName, NumberedSource } from '@/components';
import type emergency from '@/i18n/locales/en/emergency.json';

const SOURCE_NUMBERS = {
  newZealand: 1,
  oklahoma: 2,
  oklahomaPlants: 3,
  california: 4,
  whoChildren: 5,
  whoSnakebite: 6,
};

export const GUIDANCE_SOURCES: NumberedSource[] = [
  {
    number: SOURCE_NUMBERS.newZealand,
    citation: 'National Poisons Centre, New Zealand. General first aid advice for poisonings.',
    url: 'http://www.poisons.co.nz/firstaidp.php?s=swallowed',
  },
  {
    number: SOURCE_NUMBERS.oklahoma,
    citation: 'Oklahoma Poison Center. First aid.',
    url: 'https://www.oklahomapoison.org/prevention/first-aid',
  },
  {
    number: SOURCE_NUMBERS.oklahomaPlants,
    citation: 'Oklahoma Poison Center. Plants.',
    url: 'https://www.oklahomapoison.org/prevention/plants',
  },
  {
    number: SOURCE_NUMBERS.california,
    citation: 'California Poison Control System. Emergency action for poisoning.',
    url: 'https://calpoison.org/emergency',
  },
  {
    number: SOURCE_NUMBERS.whoChildren,
    citation: 'World Health Organization. SMART Em Care guide: danger signs in a sick child.',
    url: 'https://github.com/WorldHealthOrganization/smart-emcare',
  },
  {
    number: SOURCE_NUMBERS.whoSnakebite,
    citation: 'World Health Organization. Snakebite envenoming: first aid.',
    url: 'https://www.who.int/health-topics/snakebite',
  },
  {
    number: 7,
    citation: 'Android emergency number database; Google libphonenumber short number metadata.',
  },
];

export interface GuidanceTopic {
  title: keyof typeof emergency.topics;
  icon: IconName;
  steps: { key: keyof typeof emergency.steps; sourceNumber: number; isProhibition?: boolean }[];
}

const { newZealand, oklahoma, oklahomaPlants, california, whoChildren, whoSnakebite } =
  SOURCE_NUMBERS;

export const DANGER_SIGNS: GuidanceTopic['steps'] = [
  { key: 'signBreathing', sourceNumber: california },
  { key: 'signUnconscious', sourceNumber: newZealand },
  { key: 'signConvulsions', sourceNumber: california },
  { key: 'signChild', sourceNumber: whoChildren },
];

export const FIRST_AID_TOPICS: GuidanceTopic[] = [
  {
    title: 'swallowed',
    icon: 'leaf-outline',
    steps: [
      { key: 'getHelp', sourceNumber: oklahoma },
      { key: 'clearMouth', sourceNumber: newZealand },
      { key: 'noVomiting', sourceNumber: newZealand, isProhibition: true },
      { key: 'nothingByMouth', sourceNumber: oklahoma, isProhibition: true },
      { key: 'keepPlant', sourceNumber: oklahomaPlants },
    ],
  },
  {
    title: 'unconscious',
    icon: 'pulse-outline',
    steps: [
      { key: 'recoveryPosition', sourceNumber: newZealand },
      { key: 'resuscitation', sourceNumber: newZealand },
      { key: 'nothingIfUnconscious', sourceNumber: oklahoma, isProhibition: true },
    ],
  },
  {
    title: 'contact',
    icon: 'water-outline',
    steps: [
      { key: 'rinseEye', sourceNumber: california },
      { key: 'rinseSkin', sourceNumber: california },
      { key: 'freshAir', sourceNumber: california },
    ],
  },
  {
    title: 'snakebite',
    icon: 'bandage-outline',
    steps: [
      { key: 'moveAway', sourceNumber: whoSnakebite },
      { key: 'immobilize', sourceNumber: whoSnakebite },
      { key: 'noTourniquet', sourceNumber: whoSnakebite, isProhibition: true },
    ],
  },
];
